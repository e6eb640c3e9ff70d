import { applyFixes, type WritingError } from '@/domain/writing/writingError';

import { removeOverlaps } from '../grammar/createWritingError';

/** The grammar errors come from the rules, and the others from the comparison with the references. */
type ErrorsBySource = Record<
  'meaningErrors' | 'formErrors' | 'grammarErrors' | 'usageErrors',
  WritingError[]
>;

function areAdjacent({ span: first }: WritingError, { span: second }: WritingError): boolean {
  return first.end + 1 === second.start || second.end + 1 === first.start;
}

export function mergeErrors(
  text: string,
  { meaningErrors, formErrors, grammarErrors, usageErrors }: ErrorsBySource,
): WritingError[] {
  // Where a rule makes the same correction as a reference, the rule's reason is the more helpful one.
  const preferRule = (error: WritingError) =>
    grammarErrors.find((grammarError) => applyFixes(text, [grammarError]) === applyFixes(text, [error])) ??
    error;
  // A rule may have corrected the same fault on the next word, and both corrections together would be wrong.
  const isUncorrected = (error: WritingError) =>
    !grammarErrors.some(
      (other) => areAdjacent(other, error) && !/^(spelling|punctuation)$/.test(other.category),
    );

  return removeOverlaps([
    ...meaningErrors.map(preferRule),
    ...formErrors.filter(isUncorrected).map(preferRule),
    ...grammarErrors,
    ...usageErrors.filter(isUncorrected),
  ]);
}
