/** Returns the answer's index after an edit of the options, or null if the edit removed the answer. */
export function findAnswerIndex(answerIndex: number | null, options: string[], nextOptions: string[]) {
  if (answerIndex === null || options[answerIndex] === nextOptions[answerIndex]) return answerIndex;
  const isRewording =
    options.length === nextOptions.length &&
    options.every((option, index) => index === answerIndex || option === nextOptions[index]);
  if (isRewording) return answerIndex;
  const movedIndex = nextOptions.findIndex((option) => option === options[answerIndex]);
  return movedIndex < 0 ? null : movedIndex;
}
