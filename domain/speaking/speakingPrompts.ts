import { z } from 'zod';

import { publishedDocumentSchema } from '@/domain/content/publication';
import { levelSchema } from '@/domain/level';
import {
  optionalMediaKeySchema,
  optionalText,
  requiredText,
  titleFields,
} from '@/domain/publishing/sourceFields';

// prettier-ignore
export const PROMPT_PICTURES = [
  'airplane', 'books', 'briefcase', 'bubble-tea', 'clapper-board', 'deciduous-tree', 'flexed-biceps',
  'fork-and-knife-with-plate', 'graduation-cap', 'high-speed-train', 'hotel', 'house', 'laptop',
  'musical-notes', 'red-heart', 'red-paper-lantern', 'school', 'shopping-bags', 'soccer-ball',
  'speech-balloon', 'steaming-bowl', 'stethoscope', 'telephone-receiver', 'waving-hand', 'world-map',
] as const;

const pictureSchema = z.enum(PROMPT_PICTURES);

export const sentenceSetSourceSchema = z.strictObject({
  level: levelSchema,
  ...titleFields,
  sentences: z
    .array(z.strictObject({ en: requiredText(200), zh: requiredText(120), audioKey: optionalMediaKeySchema }))
    .min(1)
    .max(50),
});

const stepSchema = z.strictObject({
  name: requiredText(40),
  /** What the character says. */
  line: requiredText(240),
  lineZh: requiredText(160),
  hint: optionalText(160),
  /** Empty in a step that ends the scenario. An empty `nextStep` is the following step. */
  replies: z
    .array(z.strictObject({ text: requiredText(160), nextStep: optionalText(40) }))
    .max(6)
    .default([]),
});
export type ScenarioStep = z.infer<typeof stepSchema>;

export const scenarioSourceSchema = z.strictObject({
  level: levelSchema,
  ...titleFields,
  picture: pictureSchema,
  character: requiredText(60),
  goal: requiredText(160),
  goalZh: requiredText(100),
  /** The first step opens the scenario. */
  steps: z.array(stepSchema).min(1).max(40),
});

export const topicSourceSchema = z.strictObject({
  ...titleFields,
  picture: pictureSchema,
  opening: requiredText(200),
  /** What the tutor says when the learner asks it a question. */
  tutorAnswer: requiredText(200),
  /** Asked in order, whenever no reaction applies. */
  questions: z.array(requiredText(200)).min(3).max(40),
  /** A reaction's reply is given when the learner says one of its keywords. */
  reactions: z
    .array(z.strictObject({ keywords: z.array(requiredText(40)).min(1).max(20), reply: requiredText(240) }))
    .min(1)
    .max(40),
});

/** These three are stored in `tutorPrompts/{id}`. */
export const sentenceSetSchema = publishedDocumentSchema
  .extend(sentenceSetSourceSchema.shape)
  .extend({ kind: z.literal('sentenceSet') });
export type SentenceSet = z.infer<typeof sentenceSetSchema>;

export const scenarioSchema = publishedDocumentSchema
  .extend(scenarioSourceSchema.shape)
  .extend({ kind: z.literal('scenario') });
export type Scenario = z.infer<typeof scenarioSchema>;

export const topicSchema = publishedDocumentSchema
  .extend(topicSourceSchema.shape)
  .extend({ kind: z.literal('topic') });
export type Topic = z.infer<typeof topicSchema>;
