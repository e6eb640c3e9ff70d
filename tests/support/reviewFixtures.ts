import type { WordListEntry } from '@/domain/content/ebookIssue';
import { createReviewCard } from '@/domain/review/createReviewCard';
import type { ExamItemContent, ReviewCard, ReviewContent, WordContent } from '@/domain/review/reviewCard';
import { getRecordPath } from '@/domain/sync/recordPaths';
import { HOUR_MS } from '@/domain/time/duration';

export function createWordContent(term: string, zh: string, kk: string | null = null): WordContent {
  return { kind: 'word', term, kk, partOfSpeech: 'noun', zh, audioKey: null };
}

export const EXAM_ITEM_CONTENT: ExamItemContent = {
  kind: 'examItem',
  paperId: 'one-minute',
  itemId: 'q1',
  stem: 'It is raining, so take an ______ with you.',
  passage: null,
  audioKey: null,
  imageKey: null,
  options: ['envelope', 'umbrella', 'onion', 'elevator'].map((text) => ({ text, imageKey: null })),
  answerIndexes: [1],
  answerTexts: [],
  explanation: '下雨要帶「雨傘」（umbrella）。',
};

export const CORRECTION_CONTENT: ReviewContent = {
  kind: 'correction',
  original: 'He go to school by bus.',
  corrected: 'He goes to school by bus.',
  reasons: [{ 'zh-TW': '主詞是第三人稱單數，動詞要加 -es。', en: 'A singular subject takes “goes”.' }],
};

export const PRONUNCIATION_CONTENT: ReviewContent = {
  kind: 'pronunciation',
  term: 'three',
  kk: 'θri',
  tip: { 'zh-TW': '舌尖輕放在上下齒之間再送氣。', en: 'Put your tongue between your teeth.' },
};

/** Returns a new card from a lesson, due an hour ago. */
export function createCard(content: ReviewContent, overrides: Partial<ReviewCard> = {}): ReviewCard {
  const source = { type: 'lesson', lessonId: 'pingxi_1', startSec: 12 } as const;
  const draft = { content, sentence: null, source, sourceTitle: 'A Wish in the Sky' };
  return { ...createReviewCard(draft, Date.now() - HOUR_MS), ...overrides };
}

/** Returns due cards for the terms "word0", "word1" and so on, from the oldest to the newest. */
export function createNumberedCards(cardCount: number): ReviewCard[] {
  const startTime = Date.now() - HOUR_MS;
  return Array.from({ length: cardCount }, (_, index) =>
    createCard(createWordContent(`word${index}`, '單字'), {
      createdAt: startTime + index,
      dueAt: startTime + index,
    }),
  );
}

export function createCardDocuments(uid: string, cards: ReviewCard[]) {
  return Object.fromEntries(cards.map(({ id, ...card }) => [getRecordPath(uid, 'reviewCards', id), card]));
}

export function createWordList(meaningsByWord: Record<string, string>): WordListEntry[] {
  return Object.entries(meaningsByWord).map(([word, zh]) => ({
    word,
    zh,
    kk: null,
    partOfSpeech: 'noun',
    audioKey: null,
    example: null,
  }));
}
