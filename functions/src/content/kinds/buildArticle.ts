import { convert } from 'html-to-text';

import type { BilingualText } from '@/domain/content/publication';
import type { ArticleSource } from '@/domain/publishing/issueSource';

/** A tag starts with a letter, so the "<" of "2 < 3" is text. */
const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/i;

/** Returns the article as plain-text paragraphs. */
export function buildArticle({ article }: ArticleSource): BilingualText[] {
  return article.map(({ en, zh }) => ({ en: stripHtml(en), zh: stripHtml(zh) }));
}

/** Text pasted from a web page keeps its words and loses its tags, scripts, links and images. */
function stripHtml(text: string): string {
  if (!HTML_TAG_PATTERN.test(text)) return text;
  return convert(text, {
    wordwrap: false,
    selectors: [
      { selector: 'a', format: 'inline' },
      { selector: 'img', format: 'skip' },
      ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'block' })),
    ],
  }).trim();
}
