import { commonDictionary } from '@/constants/i18n/common';
import { punctuationDictionary } from '@/constants/i18n/punctuation';

import { markup, type Markup } from '@/components/pageFrame/markup';
import type { PageContext } from './PageContext';

export function formatEdition({ ebook, language, monthLabel }: PageContext): string {
  return punctuationDictionary[language].joinFacts(
    monthLabel,
    commonDictionary[language].levels[ebook.level],
  );
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** The running footer of a page. */
export function renderFolio(pageIndex: number, context: PageContext): Markup {
  return markup`
    <footer class="folio">
      <span><b lang="en">Moonread</b> ${context.monthLabel}</span>
      <b>${formatTwoDigits(pageIndex + 1)}</b>
    </footer>`;
}
