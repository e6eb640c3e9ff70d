import { z } from 'zod';

import { identifierSchema } from '@/domain/identifier';
import { timestampSchema } from '@/domain/time/timestampFields';
import { normalizeTypedAnswer } from '@/domain/typedAnswer';

import { examSchema, itemTypeSchema, scaleSchema, skillSchema } from './exam';
import { getBlankIndexes } from './passage';

const MIN_OPTION_COUNT = 3;
const MAX_OPTION_COUNT = 10;
const MAX_ITEM_COUNT = 250;

/** Papers are paid content, and only keys under this prefix require a subscription. */
const mediaKeySchema = z.string().startsWith('content/').max(512).nullable().default(null);
const createOptionalTextSchema = (maxLength: number) => z.string().trim().max(maxLength).default('');

const optionsSchema = z
  .array(z.object({ text: createOptionalTextSchema(400), imageKey: mediaKeySchema }))
  .max(MAX_OPTION_COUNT)
  .default([]);

const itemSourceSchema = z.object({
  type: itemTypeSchema,
  stem: createOptionalTextSchema(1000),
  points: z.number().positive().max(100),
  options: optionsSchema,
  answerIndexes: z.array(z.number().int().nonnegative()).default([]),
  acceptedAnswers: z.array(z.string().trim().min(1).max(4000)).max(20).default([]),
  explanation: z.string().trim().min(1).max(2000),
});
type ItemSource = z.infer<typeof itemSourceSchema>;

const groupFieldsSchema = z.object({
  passage: createOptionalTextSchema(8000),
  imageKey: mediaKeySchema,
  audioKey: mediaKeySchema,
  transcript: createOptionalTextSchema(8000),
  optionBank: optionsSchema,
  items: z.array(itemSourceSchema).min(1),
});
type GroupSource = z.infer<typeof groupFieldsSchema>;

interface Problem {
  path: (string | number)[];
  message: string;
}

function findChoiceProblems(item: ItemSource, group: GroupSource): Problem[] {
  const options = item.options.length > 0 ? item.options : group.optionBank;
  const problems: Problem[] = [];
  if (options.length < MIN_OPTION_COUNT) {
    problems.push({ path: ['options'], message: `選擇題至少要有 ${MIN_OPTION_COUNT} 個選項。` });
  }
  if (group.audioKey === null && options.some(({ text, imageKey }) => text === '' && imageKey === null)) {
    problems.push({ path: ['options'], message: '沒有音檔的題目，每個選項都要有文字或圖片。' });
  }
  if (item.answerIndexes.length === 0) {
    problems.push({ path: ['answerIndexes'], message: '請指定正確答案。' });
  }
  if (item.type === 'single' && item.answerIndexes.length > 1) {
    problems.push({ path: ['answerIndexes'], message: '單選題只能有一個正確答案。' });
  }
  if (item.answerIndexes.some((answerIndex) => answerIndex >= options.length)) {
    problems.push({ path: ['answerIndexes'], message: '正確答案不在選項之中。' });
  }
  return problems;
}

function findTypedProblems(item: ItemSource): Problem[] {
  const hasAnswer = item.acceptedAnswers.some((answer) => normalizeTypedAnswer(answer) !== '');
  return item.type === 'essay' || hasAnswer
    ? []
    : [{ path: ['acceptedAnswers'], message: '請至少填寫一個參考答案。' }];
}

function findItemProblems(item: ItemSource, itemIndex: number, group: GroupSource): Problem[] {
  const isChoice = item.type === 'single' || item.type === 'multiple';
  const problems = isChoice ? findChoiceProblems(item, group) : findTypedProblems(item);
  const hasBlank = getBlankIndexes(group.passage).includes(itemIndex);
  if (item.stem === '' && !hasBlank && group.audioKey === null) {
    problems.push({ path: ['stem'], message: `請填寫題目，或在文章中加入空格 {{${itemIndex + 1}}}。` });
  }
  return problems.map(({ path, message }) => ({ path: ['items', itemIndex, ...path], message }));
}

function findGroupProblems(group: GroupSource): Problem[] {
  const problems = group.items.flatMap((item, itemIndex) => findItemProblems(item, itemIndex, group));
  for (const blankIndex of getBlankIndexes(group.passage)) {
    if (group.items[blankIndex] === undefined) {
      problems.push({ path: ['passage'], message: `空格 {{${blankIndex + 1}}} 沒有對應的題目。` });
    }
  }
  if (group.audioKey !== null && group.transcript === '') {
    problems.push({ path: ['transcript'], message: '聽力題需要逐字稿。' });
  }
  return problems;
}

const sectionSourceSchema = z.object({
  name: z.string().trim().min(1).max(40),
  instructions: createOptionalTextSchema(500),
  skill: skillSchema,
  playLimit: z.number().int().min(1).max(5).nullable().default(null),
  groups: z
    .array(
      groupFieldsSchema.superRefine((group, context) => {
        findGroupProblems(group).forEach((problem) => context.addIssue({ code: 'custom', ...problem }));
      }),
    )
    .min(1),
});

const sectionsSchema = z
  .array(sectionSourceSchema)
  .min(1)
  .max(20)
  .superRefine((sections, context) => {
    sections.forEach(({ name }, sectionIndex) => {
      if (sections.findIndex((section) => section.name === name) < sectionIndex) {
        context.addIssue({ code: 'custom', path: [sectionIndex, 'name'], message: '大題名稱不能重複。' });
      }
    });
    const items = sections.flatMap((section) => section.groups.flatMap((group) => group.items));
    if (items.length > MAX_ITEM_COUNT) {
      context.addIssue({ code: 'custom', message: `一份試卷最多 ${MAX_ITEM_COUNT} 題。` });
    }
  });

/** A paper as an editor writes it, with questions and answers together. */
export const paperSourceSchema = z.object({
  id: identifierSchema,
  exam: examSchema,
  title: z.string().trim().min(1).max(80),
  /** True when the paper has fewer items than the real exam. */
  isShort: z.boolean(),
  timeLimitMin: z.number().int().min(1).max(240),
  scale: scaleSchema,
  publishAt: timestampSchema,
  sections: sectionsSchema,
});
export type PaperSource = z.infer<typeof paperSourceSchema>;
export type PaperSourceInput = z.input<typeof paperSourceSchema>;
