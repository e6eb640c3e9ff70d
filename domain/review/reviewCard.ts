import { z } from 'zod';

import { identifierSchema } from '@/domain/identifier';
import { localizedTextSchema } from '@/domain/language';
import { timestampSchema } from '@/domain/time/timestampFields';

const wordContentSchema = z.object({
  kind: z.literal('word'),
  /** The dictionary form of a word or phrase. */
  term: z.string(),
  /** KK phonetics, without brackets. */
  kk: z.string().nullable(),
  partOfSpeech: z.string().nullable(),
  zh: z.string(),
  audioKey: z.string().nullable(),
});

const examItemContentSchema = z.object({
  kind: z.literal('examItem'),
  paperId: z.string(),
  itemId: z.string(),
  stem: z.string(),
  /** The passage or transcript that the item cannot be answered without. */
  passage: z.string().nullable(),
  audioKey: z.string().nullable(),
  imageKey: z.string().nullable(),
  /** Empty for a typed item. */
  options: z.array(z.object({ text: z.string(), imageKey: z.string().nullable() })),
  answerIndexes: z.array(z.number().int()),
  /** The accepted answers of a typed item. */
  answerTexts: z.array(z.string()),
  explanation: z.string(),
});

const correctionContentSchema = z.object({
  kind: z.literal('correction'),
  /** The sentence as the learner wrote it. */
  original: z.string(),
  corrected: z.string(),
  reasons: z.array(localizedTextSchema),
});

const pronunciationContentSchema = z.object({
  kind: z.literal('pronunciation'),
  term: z.string(),
  kk: z.string().nullable(),
  tip: localizedTextSchema.nullable(),
});

/** Where the card came from, with what is needed to open that screen again. */
const reviewSourceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lesson'), lessonId: z.string(), startSec: z.number() }),
  z.object({ type: z.literal('themeVideo'), videoId: z.string(), startSec: z.number() }),
  z.object({ type: z.literal('ebook'), issueId: z.string() }),
  z.object({ type: z.literal('game'), issueId: z.string() }),
  z.object({ type: z.literal('testAttempt'), attemptId: z.string() }),
  z.object({ type: z.literal('translationAttempt'), attemptId: z.string() }),
  z.object({ type: z.literal('essay'), essayId: z.string() }),
  z.object({ type: z.literal('speakingSession'), sessionId: z.string() }),
]);
export type ReviewSource = z.infer<typeof reviewSourceSchema>;

const reviewCardDraftSchema = z.object({
  content: z.discriminatedUnion('kind', [
    wordContentSchema,
    examItemContentSchema,
    correctionContentSchema,
    pronunciationContentSchema,
  ]),
  /** The sentence in which the learner met the content. */
  sentence: z.object({ en: z.string(), zh: z.string().nullable() }).nullable(),
  source: reviewSourceSchema,
  /** The title of the lesson, issue, paper or prompt. */
  sourceTitle: z.string(),
});
/** What a feature supplies to add a card. */
export type ReviewCardDraft = z.infer<typeof reviewCardDraftSchema>;
export type ReviewContent = ReviewCardDraft['content'];
export type ExamItemContent = z.infer<typeof examItemContentSchema>;
export type WordContent = z.infer<typeof wordContentSchema>;

/** The fields of a ts-fsrs `Card`, other than its two dates. */
const scheduleSchema = z.object({
  /** A ts-fsrs `State`: 0 new, 1 learning, 2 review, 3 relearning. */
  state: z.number().int().min(0).max(3),
  stability: z.number(),
  difficulty: z.number(),
  scheduledDayCount: z.number().int(),
  learningStepIndex: z.number().int(),
  reviewCount: z.number().int(),
  lapseCount: z.number().int(),
});

export const REVIEW_RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type ReviewRating = (typeof REVIEW_RATINGS)[number];

/** `users/{uid}/reviewCards/{id}`. */
export const reviewCardSchema = reviewCardDraftSchema.extend({
  id: identifierSchema,
  searchTokens: z.array(z.string()),
  schedule: scheduleSchema,
  dueAt: timestampSchema,
  lastReviewedAt: timestampSchema.nullable(),
  /** The latest ratings, oldest first, from which `mergeCardWrite` can repeat them on another history. */
  recentRatings: z.array(z.object({ rating: z.enum(REVIEW_RATINGS), time: z.number() })).default([]),
  /** Never changes: the rules refuse a write with another value, so adding a card again cannot reset it. */
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ReviewCard = z.infer<typeof reviewCardSchema>;
