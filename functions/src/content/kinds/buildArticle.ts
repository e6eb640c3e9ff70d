import { compile, type FormatCallback, type SelectorDefinition } from 'html-to-text';

import {
  type ArticleParagraph,
  BLOCK_TAGS,
  INLINE_TAGS,
  parseParagraph,
} from '@/domain/article/articleParagraph';
import type { ArticleSource } from '@/domain/publishing/issueSource';

/** A tag starts with a letter, so the "<" of "2 < 3" is text. */
const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/i;

/** The kept tag that stands for each of these. An article's title is its only `h1`. */
const TAG_ALIASES = {
  ...Object.fromEntries(['h1', 'h3', 'h4', 'h5', 'h6'].map((name) => [name, 'h2'])),
  ...Object.fromEntries(['pre', 'section', 'figure', 'dt', 'dd'].map((name) => [name, 'div'])),
  strong: 'b',
  em: 'i',
  cite: 'i',
  del: 's',
  figcaption: 'p',
};

const writeInlineTag: FormatCallback = (element, walk, builder, { tag }) => {
  builder.addLiteral(`<${tag}>`);
  walk(element.children, builder);
  builder.addLiteral(`</${tag}>`);
};

const writeBlockTag: FormatCallback = (element, walk, builder, options) => {
  builder.openBlock({ leadingLineBreaks: 1 });
  writeInlineTag(element, walk, builder, options);
  builder.closeBlock({ trailingLineBreaks: 1 });
};

function createSelector(selector: string, tag: string): SelectorDefinition {
  return {
    selector,
    format: BLOCK_TAGS.includes(tag) ? 'writeBlockTag' : 'writeInlineTag',
    options: { tag },
  };
}

/** Writes only the kept tags, without attributes and with a line break around each block. Scripts are dropped. */
const sanitizeHtml = compile({
  wordwrap: false,
  encodeCharacters: { '&': '&amp;', '<': '&lt;', '>': '&gt;' },
  formatters: { writeInlineTag, writeBlockTag },
  selectors: [
    ...[...BLOCK_TAGS, ...INLINE_TAGS].map((tag) => createSelector(tag, tag)),
    ...Object.entries(TAG_ALIASES).map(([selector, tag]) => createSelector(selector, tag)),
    { selector: 'br', format: 'inlineString', options: { string: '<br>\n' } },
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    { selector: 'hr', format: 'block' },
  ],
});

function convertSourceText(source: string): { text: string; html: string | null } {
  if (!HTML_TAG_PATTERN.test(source)) return { text: source, html: null };
  const html = sanitizeHtml(source);
  const { text } = parseParagraph({ en: source, html });
  return { text: text.replace(/\s*\n\s*/g, '\n').trim(), html };
}

/** The English keeps its formatting. The translation is plain text. */
export function buildArticle({ article }: Pick<ArticleSource, 'article'>): ArticleParagraph[] {
  return article.map(({ en, zh, pictureKey }) => {
    const { text, html } = convertSourceText(en);
    return { en: text, zh: convertSourceText(zh).text, html, pictureKey };
  });
}
