import { z } from 'zod';

import { localizedTextSchema, type LocalizedText } from '@/domain/language';

export const fieldPathSchema = z.array(z.union([z.string(), z.number()]));
export type FieldPath = z.infer<typeof fieldPathSchema>;

/** A reason to refuse a content item, at the source field that causes it. */
export const contentProblemSchema = z.object({ path: fieldPathSchema, message: localizedTextSchema });
export type ContentProblem = z.infer<typeof contentProblemSchema>;

/** Returns the issue for `context.addIssue` in a source schema, with its message in both languages. */
export function createLocalizedIssue(path: FieldPath, message: LocalizedText) {
  return { code: 'custom' as const, path, message: message.en, params: message };
}

type SourceParseResult<Source> =
  { source: Source; problems: null } | { source: null; problems: ContentProblem[] };

export function parseSource<Source>(schema: z.ZodType<Source>, input: unknown): SourceParseResult<Source> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { source: result.data, problems: null };
  const problems = result.error.issues.flatMap((issue) => {
    const path = issue.path.filter((segment) => typeof segment !== 'symbol');
    return issue.code === 'unrecognized_keys'
      ? issue.keys.map((key) => ({ path: [...path, key], message: UNKNOWN_FIELD_MESSAGE }))
      : [{ path, message: describeIssue(issue) }];
  });
  return { source: null, problems };
}

const UNKNOWN_FIELD_MESSAGE = { 'zh-TW': '沒有這個欄位。', en: 'This field is unknown.' };
const REQUIRED_MESSAGE = { 'zh-TW': '這是必填欄位。', en: 'This field is required.' };

function describeIssue(issue: z.core.$ZodIssue): LocalizedText {
  if (issue.code === 'custom') {
    return localizedTextSchema.safeParse(issue.params).data ?? { 'zh-TW': issue.message, en: issue.message };
  }
  const isBlank = issue.input === undefined || issue.input === null || issue.input === '';
  if (isBlank) return REQUIRED_MESSAGE;

  switch (issue.code) {
    case 'too_small':
      return describeMinimum(issue);
    case 'too_big':
      return describeMaximum(issue);
    case 'invalid_value':
      return {
        'zh-TW': `必須是 ${issue.values.join('、')} 之一。`,
        en: `Use one of: ${issue.values.join(', ')}. Found ${JSON.stringify(issue.input)}.`,
      };
    case 'invalid_type':
      if (issue.expected === 'int') return { 'zh-TW': '請輸入整數。', en: 'Enter a whole number.' };
      if (issue.expected === 'number') {
        const suffix = typeof issue.input === 'string' ? `, not the text "${issue.input}"` : '';
        return { 'zh-TW': '請輸入數字。', en: `Enter a number${suffix}.` };
      }
      return { 'zh-TW': '格式不正確。', en: issue.message };
    default:
      return { 'zh-TW': '格式不正確。', en: issue.message };
  }
}

function describeMinimum({ origin, minimum, inclusive }: z.core.$ZodIssueTooSmall): LocalizedText {
  if (origin === 'array') return { 'zh-TW': `至少要有 ${minimum} 項。`, en: `Add at least ${minimum}.` };
  if (origin === 'string')
    return { 'zh-TW': `至少要 ${minimum} 個字。`, en: `Enter at least ${minimum} characters.` };
  return inclusive
    ? { 'zh-TW': `不能小於 ${minimum}。`, en: `Enter ${minimum} or more.` }
    : { 'zh-TW': `必須大於 ${minimum}。`, en: `Enter more than ${minimum}.` };
}

function describeMaximum({ origin, maximum }: z.core.$ZodIssueTooBig): LocalizedText {
  if (origin === 'array') return { 'zh-TW': `最多 ${maximum} 項。`, en: `Keep at most ${maximum}.` };
  if (origin === 'string')
    return { 'zh-TW': `最多 ${maximum} 個字。`, en: `Enter at most ${maximum} characters.` };
  return { 'zh-TW': `不能大於 ${maximum}。`, en: `Enter ${maximum} or less.` };
}
