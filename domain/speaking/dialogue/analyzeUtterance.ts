const GOODBYE_PATTERN = /\b(good ?bye|bye|see you( later| next time| soon)?|i (have|need) to go( now)?)\W*$/;
const CONFUSION_PATTERN = /\b(i (don't|do not) (know|understand)|no idea|not sure|what do you mean|pardon)\b/;
const QUESTION_PATTERN = /\?$|\b((what|how) about you|and you)\W*$/;
const NEGATION_PATTERN = /\b(no|not|never|hate|dislike|\w+n't|cannot)\b/;
const NEGATIVE_PATTERN =
  /\b(hate|dislike|bad|sad|boring|bored|tired|difficult|terrible|awful|worried|stressful|sick|angry)\b/;
const POSITIVE_PATTERN =
  /\b(love|enjoy|favorite|great|good|happy|fun|nice|delicious|beautiful|exciting|(i|really|don't|not) like)\b/;
const CLAUSE_BOUNDARY = /[.,!?;]|\b(?:but|because|although|so|when|and (?=i\b))\b/;
/** A longer utterance that contains "I don't know" goes on to say something. */
const MAX_CONFUSION_WORD_COUNT = 8;

export interface Utterance {
  /** In lower case, with straight apostrophes. */
  clauses: string[];
  wordCount: number;
  intent: 'goodbye' | 'confusion' | 'question' | 'statement';
  sentiment: 'positive' | 'negative' | 'neutral';
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').toLowerCase().trim();
}

function listWords(text: string): string[] {
  return text.match(/[a-z0-9']+/g) ?? [];
}

function getIntent(text: string, wordCount: number): Utterance['intent'] {
  if (GOODBYE_PATTERN.test(text)) return 'goodbye';
  if (CONFUSION_PATTERN.test(text) && wordCount <= MAX_CONFUSION_WORD_COUNT) return 'confusion';
  return QUESTION_PATTERN.test(text) ? 'question' : 'statement';
}

function getSentiment(clauses: string[]): Utterance['sentiment'] {
  // The last opinion is the one that a listener responds to: "It is hard, but I love it."
  const opinion = clauses.findLast(
    (clause) => NEGATIVE_PATTERN.test(clause) || POSITIVE_PATTERN.test(clause),
  );
  if (opinion === undefined) return 'neutral';
  if (NEGATIVE_PATTERN.test(opinion)) return /\bnot\b|n't\b/.test(opinion) ? 'neutral' : 'negative';
  return NEGATION_PATTERN.test(opinion) ? 'negative' : 'positive';
}

export function analyzeUtterance(text: string): Utterance {
  const normalizedText = normalizeText(text);
  const wordCount = listWords(normalizedText).length;
  const clauses = normalizedText.split(CLAUSE_BOUNDARY).map((clause) => listWords(clause).join(' '));
  return {
    clauses,
    wordCount,
    intent: getIntent(normalizedText, wordCount),
    sentiment: getSentiment(clauses),
  };
}

/** Returns true if a clause that is not negated has `keyword`, or `keyword` with a regular ending. */
export function affirmsKeyword({ clauses }: Utterance, keyword: string): boolean {
  const stem = listWords(normalizeText(keyword)).join(' ');
  const forms = ['', 's', 'es', 'd', 'ed', 'ing'].map((ending) => ` ${stem}${ending} `);
  return clauses.some(
    (clause) => !NEGATION_PATTERN.test(clause) && forms.some((form) => ` ${clause} `.includes(form)),
  );
}
