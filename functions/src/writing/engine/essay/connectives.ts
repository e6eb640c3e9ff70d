import type { Sentence } from '../text/analyzeText';

const CONNECTIVES = {
  sequence:
    'first|firstly|second|secondly|third|next|then|finally|lastly|to begin with|at first|after that|afterward|later|meanwhile|eventually|in the end',
  addition: 'moreover|furthermore|in addition|additionally|besides|not only|as well as|what is more|also',
  contrast:
    'however|although|even though|on the other hand|in contrast|nevertheless|instead|despite|whereas|on the contrary',
  result: 'therefore|as a result|thus|consequently|for this reason|that is why|because of|due to|so that',
  example: 'for example|for instance|such as|in particular|in fact|to illustrate',
  conclusion:
    'in conclusion|to sum up|in short|all in all|in summary|to conclude|overall|in a word|for these reasons|looking back',
};

export type ConnectiveKind = keyof typeof CONNECTIVES;

export interface Connective {
  kind: ConnectiveKind;
  phrase: string;
}

const CONNECTIVE_PATTERNS = Object.entries(CONNECTIVES).map(([kind, phrases]) => ({
  kind: kind as ConnectiveKind,
  // Words such as "first" and "next" connect ideas only at the start of a sentence.
  pattern: new RegExp(`${kind === 'sequence' ? '^' : '\\b'}(?:${phrases})\\b`, 'g'),
}));

export function findConnectives(sentences: readonly Sentence[]): Connective[] {
  return sentences.flatMap(({ words }) => {
    const text = words.join(' ');
    return CONNECTIVE_PATTERNS.flatMap(({ kind, pattern }) =>
      (text.match(pattern) ?? []).map((phrase) => ({ kind, phrase })),
    );
  });
}
