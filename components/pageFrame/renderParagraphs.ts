import { wordsDictionary } from '@/constants/i18n/words';
import { type ArticleParagraph, parseParagraph } from '@/domain/article/articleParagraph';
import type { GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { segmentText, type TextSegment } from '@/domain/glossary/segmentText';
import type { Language } from '@/domain/language';

import { markup, type Markup, sendOnPress } from './markup';
import { renderIcon, renderPicture } from './renderGraphics';

interface ParagraphContext {
  pageIndex: number;
  glossaryIndex: GlossaryIndex;
  /** The terms to underline. */
  keyTerms: ReadonlySet<string>;
  language: Language;
  areTranslationsShown: boolean;
}

/** Returns the formatted English, in which a tap on a word sends `selectWord`. */
function renderEnglish(paragraph: ArticleParagraph, paragraphIndex: number, context: ParagraphContext) {
  const { pageIndex, glossaryIndex, keyTerms } = context;
  const { parts, text } = parseParagraph(paragraph);
  const segments = segmentText(text, glossaryIndex);

  /** A tag may divide a phrase, in which case each of its pieces sends the same message. */
  function renderOverlap(segment: TextSegment, runStartIndex: number, runEndIndex: number) {
    const { entry, startIndex } = segment;
    const endIndex = startIndex + segment.text.length;
    const piece = text.slice(Math.max(startIndex, runStartIndex), Math.min(endIndex, runEndIndex));
    if (piece === '' || !segment.isWord) return piece;
    const className = entry && keyTerms.has(entry.term) ? 'word key-word' : 'word';
    const press = sendOnPress({ type: 'selectWord', pageIndex, paragraphIndex, startIndex });
    return markup`<span class="${className}" ${press}>${piece}</span>`;
  }

  return parts.map((part) =>
    'tag' in part
      ? markup`<${part.tag}>`
      : segments.map((segment) =>
          renderOverlap(segment, part.startIndex, part.startIndex + part.text.length),
        ),
  );
}

/** Returns an article's body. Each paragraph has its translation and a button that lists its words. */
export function renderParagraphs(paragraphs: ArticleParagraph[], context: ParagraphContext): Markup {
  const { pageIndex, language, areTranslationsShown } = context;
  const strings = wordsDictionary[language];
  const blocks = paragraphs.map(
    (paragraph, paragraphIndex) => markup`
      ${paragraph.pictureKey !== null && markup`<figure>${renderPicture(paragraph.pictureKey)}</figure>`}
      <div class="paragraph ${paragraph.html === null && 'plain'}" lang="en">${renderEnglish(paragraph, paragraphIndex, context)}</div>
      <div class="paragraph-tools">
        <details ${areTranslationsShown && 'open'}>
          <summary>${strings.translation}</summary>
          <p lang="zh-TW">${paragraph.zh}</p>
        </details>
        <button ${sendOnPress({ type: 'listWords', pageIndex, paragraphIndex })}>${renderIcon('search')}${strings.lookUpWords}</button>
      </div>`,
  );
  return markup`<div class="body">${blocks}</div>`;
}
