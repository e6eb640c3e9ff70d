import { ebookDictionary } from '@/constants/i18n/ebook';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { scoreQuizzes } from '@/domain/ebook/quizAnswers';
import { findPageIndex } from '@/domain/ebook/readerPages';

import { formatEdition } from './elements';
import { renderIcon, renderPicture } from '@/components/pageFrame/renderGraphics';
import { markup, type Markup, sendOnPress } from '@/components/pageFrame/markup';
import type { PageContext } from './PageContext';

function renderBackdrop({ ebook }: PageContext): Markup {
  return markup`<div class="backdrop">${renderPicture(ebook.coverKey)}</div>`;
}

function countArticles({ pages }: PageContext): number {
  return pages.filter((page) => page.type === 'article').length;
}

export function renderCover(pageIndex: number, context: PageContext): Markup {
  const { ebook, language } = context;
  const strings = ebookDictionary[language];
  const counts = [strings.articleCount(countArticles(context)), strings.wordCount(ebook.wordList.length)];
  return markup`
    <div class="full-bleed cover">
      ${renderBackdrop(context)}
      <div class="cover-art">${renderPicture(ebook.coverKey)}</div>
      <div class="cover-text">
        <p class="eyebrow">${formatEdition(context)}</p>
        <h1><span lang="en">${ebook.title}</span><small lang="zh-TW">${ebook.titleZh}</small></h1>
        <p>${punctuationDictionary[language].joinFacts(...counts)}</p>
        <button class="button inverse" ${sendOnPress({ type: 'openPage', pageIndex: pageIndex + 1 })}>
          ${strings.startReading}${renderIcon('arrow')}
        </button>
      </div>
    </div>`;
}

function renderTotal(value: string | number, label: string): Markup {
  return markup`<li><b>${value}</b>${label}</li>`;
}

export function renderClosing(context: PageContext): Markup {
  const { ebook, pages, answers, language, hasLinks } = context;
  const strings = ebookDictionary[language];
  const { correctCount, answeredCount, questionCount } = scoreQuizzes(pages, answers);
  const gameInvitation = markup`
    <p>${strings.closingMessage}</p>
    <button class="button inverse" ${sendOnPress({ type: 'openGame' })}>
      ${renderIcon('play')}${strings.playGame}
    </button>`;

  return markup`
    <div class="full-bleed closing">
      ${renderBackdrop(context)}
      ${renderIcon('moon')}
      <p class="eyebrow">${formatEdition(context)}</p>
      <h1>${strings.closingTitle}</h1>
      <ul class="totals">
        ${renderTotal(countArticles(context), strings.totals.articles)}
        ${renderTotal(ebook.wordList.length, strings.totals.words)}
        ${answeredCount > 0 && renderTotal(`${correctCount}/${questionCount}`, strings.totals.quizzes)}
      </ul>
      ${hasLinks && ebook.wordList.length > 0 && gameInvitation}
      <button class="button" ${sendOnPress({ type: 'openPage', pageIndex: findPageIndex(pages, 'contents') })}>
        ${strings.backToContents}
      </button>
    </div>`;
}
