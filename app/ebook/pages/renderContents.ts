import { ebookDictionary } from '@/constants/i18n/ebook';
import type { ReaderPage } from '@/domain/ebook/readerPages';

import { formatEdition, formatTwoDigits, renderFolio } from './elements';
import { renderPicture } from '@/components/pageFrame/renderGraphics';
import { markup, type Markup, sendOnPress } from '@/components/pageFrame/markup';
import type { PageContext } from './PageContext';

function renderEntry(page: ReaderPage, pageIndex: number, { ebook, language }: PageContext): Markup | null {
  const strings = ebookDictionary[language];
  const renderButton = (picture: Markup, title: Markup, subtitle: Markup) => markup`
    <li>
      <button class="entry" ${sendOnPress({ type: 'openPage', pageIndex })}>
        ${picture}
        <span class="entry-titles">${title}${subtitle}</span>
        <span class="entry-number">${formatTwoDigits(pageIndex + 1)}</span>
      </button>
    </li>`;

  if (page.type === 'article') {
    return renderButton(
      renderPicture(page.pictureKey),
      markup`<b lang="en">${page.title}</b>`,
      markup`<small lang="zh-TW">${page.titleZh}</small>`,
    );
  }
  if (page.type === 'wordList') {
    return renderButton(
      markup`<span class="picture letters" aria-hidden="true">Aa</span>`,
      markup`<b>${strings.pageTitles.wordList}</b>`,
      markup`<small>${strings.wordCount(ebook.wordList.length)}</small>`,
    );
  }
  return null;
}

export function renderContents(pageIndex: number, context: PageContext): Markup {
  return markup`
    <div class="column wide">
      <header class="heading">
        <p class="eyebrow">${formatEdition(context)}</p>
        <h1>${ebookDictionary[context.language].inThisIssue}</h1>
      </header>
      <ol class="entries">${context.pages.map((page, index) => renderEntry(page, index, context))}</ol>
      ${renderFolio(pageIndex, context)}
    </div>`;
}
