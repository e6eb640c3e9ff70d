/**
 * Returns the form in which typed answers are compared: half-width, lower case, straight quotes, single
 * spaces, and no punctuation or quotation marks around the answer.
 */
export function normalizeTypedAnswer(text: string): string {
  return text
    .replace(/[‘’ʼ´`]/g, "'")
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[“”]/g, '"')
    .replace(/[‐‑–—]/g, '-')
    .replace(/[\u200B-\u200D\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[ "「]+|[ "」.,!?;。、]+$/g, '');
}

export function isTypedAnswerAccepted(text: string, acceptedAnswers: readonly string[]): boolean {
  const normalizedText = normalizeTypedAnswer(text);
  return acceptedAnswers.some((answer) => normalizeTypedAnswer(answer) === normalizedText);
}
