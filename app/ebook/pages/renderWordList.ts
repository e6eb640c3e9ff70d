import { ebookDictionary } from '@/constants/i18n/ebook';
import { wordsDictionary } from '@/constants/i18n/words';
import type { WordListEntry } from '@/domain/content/ebookIssue';
import { PART_OF_SPEECH_LABELS } from '@/domain/glossary/glossaryEntry';

import { renderFolio } from './elements';
import { renderIcon } from '@/components/pageFrame/renderGraphics';
import { markup, type Markup, sendOnPress } from '@/components/pageFrame/markup';
import type { PageContext } from './PageContext';

function renderWord(entry: WordListEntry, wordIndex: number, { language }: PageContext): Markup {
  const { word, kk, partOfSpeech, zh, example } = entry;
  return markup`
    <li>
      <button class="listed-word" ${sendOnPress({ type: 'selectListedWord', wordIndex })}>
        <span>
          <b lang="en">${word}</b> ${kk !== null && markup`<span class="phonetic">[${kk}]</span>`}<br>
          <span class="badge">${PART_OF_SPEECH_LABELS[partOfSpeech][language]}</span>
          <span lang="zh-TW">${zh}</span>
        </span>
        ${renderIcon('speaker')}
      </button>
      ${example && markup`<p class="example"><span lang="en">${example.en}</span><small lang="zh-TW">${example.zh}</small></p>`}
    </li>`;
}

export function renderWordList(pageIndex: number, context: PageContext): Markup {
  const { wordList } = context.ebook;
  const strings = ebookDictionary[context.language];
  return markup`
    <div class="column wide">
      <header class="heading">
        <p class="eyebrow">${strings.wordCount(wordList.length)}</p>
        <h1>${strings.pageTitles.wordList}</h1>
      </header>
      <p class="hint">${wordsDictionary[context.language].wordListHint}</p>
      <ol class="word-list">${wordList.map((entry, index) => renderWord(entry, index, context))}</ol>
      ${renderFolio(pageIndex, context)}
    </div>`;
}
