import { z } from 'zod';

import { type ContentProblem, createLocalizedIssue } from '@/domain/publishing/contentProblem';
import { optionalMediaKeySchema, optionalText, requiredText } from '@/domain/publishing/sourceFields';

import { examSchema, itemTypeSchema, scaleSchema, skillSchema } from './exam';
import { findGroupProblems, findSectionProblems } from './paperProblems';

const MAX_OPTION_COUNT = 10;

function addIssues(problems: ContentProblem[], context: z.RefinementCtx): void {
  problems.forEach(({ path, message }) => context.addIssue(createLocalizedIssue(path, message)));
}

const optionsSchema = z
  .array(z.strictObject({ text: optionalText(400), imageKey: optionalMediaKeySchema }))
  .max(MAX_OPTION_COUNT)
  .default([]);

const itemSourceSchema = z.strictObject({
  type: itemTypeSchema,
  stem: optionalText(1000),
  points: z.number().positive().max(100),
  options: optionsSchema,
  answerIndexes: z.array(z.number().int().nonnegative()).default([]),
  acceptedAnswers: z.array(requiredText(4000)).max(20).default([]),
  explanation: requiredText(2000),
});

const groupSourceSchema = z
  .strictObject({
    passage: optionalText(8000),
    imageKey: optionalMediaKeySchema,
    audioKey: optionalMediaKeySchema,
    transcript: optionalText(8000),
    optionBank: optionsSchema,
    items: z.array(itemSourceSchema).min(1),
  })
  .superRefine((group, context) => addIssues(findGroupProblems(group), context));

const sectionSourceSchema = z.strictObject({
  name: requiredText(40),
  instructions: optionalText(500),
  skill: skillSchema,
  playLimit: z.number().int().min(1).max(5).nullable().default(null),
  groups: z.array(groupSourceSchema).min(1),
});

/** A paper as an editor writes it, with questions and answers together. */
export const paperSourceSchema = z.strictObject({
  exam: examSchema,
  title: requiredText(80),
  /** True when the paper has fewer items than the real exam. */
  isShort: z.boolean(),
  timeLimitMin: z.number().int().min(1).max(240),
  scale: scaleSchema,
  sections: z
    .array(sectionSourceSchema)
    .min(1)
    .max(20)
    .superRefine((sections, context) => addIssues(findSectionProblems(sections), context)),
});
export type PaperSource = z.infer<typeof paperSourceSchema>;
export type PaperSourceInput = z.input<typeof paperSourceSchema>;
