import { ebookDictionary } from '@/constants/i18n/ebook';
import type { ArticlePage } from '@/domain/ebook/readerPages';
import { segmentText, type TextSegment } from '@/domain/glossary/segmentText';

import { renderFolio, renderIcon, renderPicture } from './elements';
import { markup, type Markup, sendOnPress } from './markup';
import type { PageContext } from './PageContext';

/** Lists the entries of the issue's word list that occur in `segments`. */
function renderKeyWords(segments: TextSegment[], { ebook, language }: PageContext): Markup | null {
  const terms = new Set(segments.map(({ entry }) => entry?.term));
  const keyWords = [...ebook.wordList.entries()].filter(([, { word }]) => terms.has(word));
  if (keyWords.length === 0) return null;

  const buttons = keyWords.map(
    ([wordIndex, { word, zh }]) => markup`
      <button class="chip" ${sendOnPress({ type: 'selectListedWord', wordIndex })}>
        <b lang="en">${word}</b> <span lang="zh-TW">${zh}</span>
      </button>`,
  );
  return markup`
    <div class="key-words">
      <h2 class="eyebrow">${ebookDictionary[language].keyWords}</h2>
      <div>${buttons}</div>
    </div>`;
}

export function renderArticle(page: ArticlePage, pageIndex: number, context: PageContext): Markup {
  const { ebook, glossaryIndex, language, areTranslationsShown, hasLinks } = context;
  const strings = ebookDictionary[language];
  const keyTerms = new Set(ebook.wordList.map(({ word }) => word));
  const paragraphs = page.paragraphs.map(({ en, zh }) => ({ segments: segmentText(en, glossaryIndex), zh }));

  function renderSegment({ text, isWord, entry, startIndex }: TextSegment, paragraphIndex: number) {
    if (!isWord) return text;
    const className = entry && keyTerms.has(entry.term) ? 'word key-word' : 'word';
    const press = sendOnPress({ type: 'selectWord', pageIndex, paragraphIndex, startIndex });
    return markup`<span class="${className}" ${press}>${text}</span>`;
  }

  const body = paragraphs.map(
    ({ segments, zh }, paragraphIndex) => markup`
      <p class="paragraph" lang="en">${segments.map((segment) => renderSegment(segment, paragraphIndex))}</p>
      <details ${areTranslationsShown && 'open'}>
        <summary>${strings.translation}</summary>
        <p lang="zh-TW">${zh}</p>
      </details>`,
  );
  const lessonButton = markup`
    <button class="button tinted" ${sendOnPress({ type: 'openLesson', pageIndex })}>
      ${renderIcon('play')}${strings.watchLesson}
    </button>`;
  const allSegments = paragraphs.flatMap(({ segments }) => segments);

  return markup`
    ${page.pictureKey !== null && markup`<div class="hero">${renderPicture(page.pictureKey)}</div>`}
    <article class="column">
      <header class="heading">
        <p class="eyebrow">${strings.articleNumber(page.articleNumber)}</p>
        <h1><span lang="en">${page.title}</span><small lang="zh-TW">${page.titleZh}</small></h1>
      </header>
      ${page.articleNumber === 1 && markup`<p class="hint">${renderIcon('speaker')}${strings.tapHint}</p>`}
      <div class="body">${body}</div>
      ${renderKeyWords(allSegments, context)}
      ${hasLinks && page.lessonId !== null && lessonButton}
      ${renderFolio(pageIndex, context)}
    </article>`;
}
