import { createSearchTokens } from '@/domain/content/searchTokens';

import { findSentence } from './findSentence';
import type { ExamItemContent, ReviewContent } from './reviewCard';

/** The rules refuse more. */
const MAX_SEARCH_TOKEN_COUNT = 300;
const BLANK_PATTERN = /_{3,}/;

/** Returns the right answers of an exam item. An option that is only a picture or a recording has no text. */
export function listAnswerTexts({ options, answerIndexes, answerTexts }: ExamItemContent): string[] {
  const optionTexts = answerIndexes.map((index) => options[index]?.text ?? '');
  return [...optionTexts, ...answerTexts].filter((text) => text !== '');
}

/** Returns the text that names a card in a list. Empty for an exam item with neither stem nor passage. */
export function getCardTitle(content: ReviewContent): string {
  switch (content.kind) {
    case 'word':
    case 'pronunciation':
      return content.term;
    case 'correction':
      return content.original;
    case 'examItem': {
      const passage = content.passage ?? '';
      return content.stem || findSentence(passage, Math.max(0, passage.search(BLANK_PATTERN)));
    }
  }
}

/** Returns the answer side of a card in one line. */
export function getCardAnswer(content: ReviewContent): string {
  switch (content.kind) {
    case 'word':
      return content.zh;
    case 'pronunciation':
      return content.kk === null ? '' : `[${content.kk}]`;
    case 'correction':
      return content.corrected;
    case 'examItem':
      return listAnswerTexts(content).join(' / ');
  }
}

/** Returns the tokens under which a card is found: those of its answer and its title. */
export function createCardSearchTokens(content: ReviewContent): string[] {
  const answer = content.kind === 'pronunciation' ? '' : getCardAnswer(content);
  return createSearchTokens([answer, getCardTitle(content)]).slice(0, MAX_SEARCH_TOKEN_COUNT);
}
