import type { Utterance } from './analyzeUtterance';

const MAX_OBJECT_WORD_COUNT = 6;

const SECOND_PERSON_WORDS = new Map([
  ['my', 'your'],
  ['our', 'your'],
  ['me', 'you'],
  ['us', 'you'],
  ['myself', 'yourself'],
]);

/** An object with one of these words is unclear, or a clause of its own, once it is quoted. */
const UNQUOTABLE_PATTERN = /\b(i|we|you|your|it|this|that|them|is|are|was|am)\b|'/;

const REFLECTIONS: [pattern: RegExp, createQuestion: (object: string) => string][] = [
  [/^i (?:don't like|do not like|hate) (?!to )(.+)/, (object) => `What don't you like about ${object}?`],
  [/^i (?:really |also )?(?:like|love) to (.+)/, (object) => `How often do you ${object}?`],
  [/^i (?:really |also )?(?:like|love|enjoy) (.+)/, (object) => `What do you like most about ${object}?`],
  [/^i (?:want|hope|plan|would like) to (.+)/, (object) => `Why would you like to ${object}?`],
  [/\bi went to (.+)/, (object) => `What happened when you went to ${object}?`],
  [/^i (?:usually|often|always) (.+)/, (object) => `Why do you ${object}?`],
];

/** Returns questions that quote the learner: "I love my dog" gives "What do you like most about your dog?" */
export function reflectUtterance({ clauses }: Utterance): string[] {
  return clauses.flatMap((clause) => {
    const [pattern, createQuestion] = REFLECTIONS.find(([candidate]) => candidate.test(clause)) ?? [];
    const object = pattern?.exec(clause)?.[1]?.replace(/ (very much|a lot|too)$/, '');
    if (!object || !createQuestion || UNQUOTABLE_PATTERN.test(object)) return [];
    const words = object.split(' ').map((word) => SECOND_PERSON_WORDS.get(word) ?? word);
    return words.length > MAX_OBJECT_WORD_COUNT ? [] : createQuestion(words.join(' '));
  });
}
