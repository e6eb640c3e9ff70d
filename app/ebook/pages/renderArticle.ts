import { ebookDictionary } from '@/constants/i18n/ebook';
import type { ArticlePage } from '@/domain/ebook/readerPages';
import { segmentText } from '@/domain/glossary/segmentText';

import { renderFolio } from './elements';
import { renderIcon, renderPicture } from '@/components/pageFrame/renderGraphics';
import { renderParagraphs } from '@/components/pageFrame/renderParagraphs';
import { markup, type Markup, sendOnPress } from '@/components/pageFrame/markup';
import type { PageContext } from './PageContext';

/** Lists the entries of the issue's word list that occur in `page`. */
function renderKeyWords(page: ArticlePage, { ebook, glossaryIndex, language }: PageContext): Markup | null {
  const segments = page.paragraphs.flatMap(({ en }) => segmentText(en, glossaryIndex));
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
  const { ebook, language, hasLinks } = context;
  const strings = ebookDictionary[language];
  const keyTerms = new Set(ebook.wordList.map(({ word }) => word));
  const lessonButton = markup`
    <button class="button tinted" ${sendOnPress({ type: 'openLesson', pageIndex })}>
      ${renderIcon('play')}${strings.watchLesson}
    </button>`;

  return markup`
    <article class="article">
      ${page.pictureKey !== null && markup`<div class="hero">${renderPicture(page.pictureKey)}</div>`}
      <div class="column">
        <header class="heading">
          <p class="eyebrow">${strings.articleNumber(page.articleNumber)}</p>
          <h1><span lang="en">${page.title}</span><small lang="zh-TW">${page.titleZh}</small></h1>
        </header>
        ${page.articleNumber === 1 && markup`<p class="hint">${renderIcon('speaker')}${strings.tapHint}</p>`}
        ${renderParagraphs(page.paragraphs, { ...context, pageIndex, keyTerms })}
        <div class="extras">
          ${renderKeyWords(page, context)}
          ${hasLinks && page.lessonId !== null && lessonButton}
        </div>
        ${renderFolio(pageIndex, context)}
      </div>
    </article>`;
}
