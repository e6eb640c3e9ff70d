import { findSimplePhrase, findSubject, type Subject } from './findSubject';
import type { Token } from './Token';
import {
  findNextNonAdverb,
  findPreviousNonAdverb,
  hasTag,
  hasVerbForm,
  isBoundary,
  isLemmaIn,
  isVerb,
  isWord,
  isWordIn,
} from './tokenQueries';
import {
  COORDINATORS,
  createWordSet,
  DO_FORMS,
  MODALS,
  QUESTION_WORDS,
  RELATIVE_PRONOUNS,
  REPORTING_VERBS,
  SUBJECT_PRONOUNS,
  SUBORDINATORS,
  TIME_NOUNS,
} from './wordClasses';

/** `ambiguous` is a verb such as "put", whose present and past are spelled alike. */
export type Tense = 'present' | 'past' | 'modal' | 'ambiguous';

/** A finite verb and its clause. */
export interface Predicate {
  verb: Token;
  /** The last verb of the group: "eaten" in "has eaten". It is `verb` when there is no auxiliary. */
  mainVerb: Token;
  subject: Subject | null;
  tense: Tense;
  /** The first token of the clause, including its conjunction. */
  start: Token;
  /** The word that makes the clause subordinate: "when", "who", or "that" even where it is omitted. */
  subordinator: string | null;
  /** The predicate whose subject this one shares: "opened" in "He opened the door and left". */
  coordinatedWith: Predicate | null;
}

const ALWAYS_FINITE_VERBS = createWordSet(`am is are was were has does did 's ${[...MODALS].join(' ')}`);

function getTense(verb: Token): Tense {
  if (isWordIn(verb, MODALS)) return 'modal';
  if (isWord(verb, 'were')) return 'past';
  // "lay" is the past of "lie" too.
  if (isWord(verb, 'lay')) return 'ambiguous';
  if (hasVerbForm(verb, 'base')) return hasVerbForm(verb, 'past') ? 'ambiguous' : 'present';
  return hasVerbForm(verb, 'past') || hasVerbForm(verb, 'participle') ? 'past' : 'present';
}

/** Whether `verb` opens a question and a pronoun subject follows it: "Do you", "Where did he". */
function isInverted(verb: Token): boolean {
  const opensClause = isBoundary(verb.previous) || isWordIn(verb.previous, QUESTION_WORDS);
  const subject = findNextNonAdverb(verb);
  return (
    opensClause &&
    verb.tag === 'AUX' &&
    isWordIn(subject, SUBJECT_PRONOUNS) &&
    (verb.word !== 'do' || !isWord(subject, 'it'))
  );
}

function findMainVerb(verb: Token): Token {
  const afterVerb = findNextNonAdverb(verb);
  const next = afterVerb && isInverted(verb) ? findNextNonAdverb(afterVerb) : afterVerb;
  const isAuxiliary = isWordIn(verb, MODALS) || isWordIn(verb, DO_FORMS) || /^(be|have)$/.test(verb.lemma);
  return isAuxiliary && next && isVerb(next) ? findMainVerb(next) : verb;
}

function createClause(verb: Token, subject: Subject | null, needsMainClause = false): Predicate {
  const first = subject?.start ?? verb;
  const opener = findPreviousNonAdverb(first);
  const predicate = {
    verb,
    mainVerb: findMainVerb(verb),
    subject,
    tense: getTense(verb),
    coordinatedWith: null,
  };
  if (isWordIn(first, RELATIVE_PRONOUNS) && first === subject?.head && first.index > 0) {
    return { ...predicate, start: first, subordinator: first.word === 'that' ? 'which' : first.word };
  }
  // In "After that he left", "that" is a pronoun.
  if (isWord(opener, 'that') && hasTag(opener?.previous, 'ADP', 'SCONJ') && !opener?.previous?.previous)
    return { ...predicate, start: first, subordinator: null };
  if (opener && (isWordIn(opener, SUBORDINATORS) || isWordIn(opener, RELATIVE_PRONOUNS))) {
    return { ...predicate, start: opener, subordinator: opener.word };
  }
  const isEmbedded =
    (isVerb(opener) && isLemmaIn(opener, REPORTING_VERBS)) ||
    opener?.previous?.lemma === 'tell' ||
    (hasTag(opener, 'NOUN') && !needsMainClause && !isFrontedPhrase(first));
  return {
    ...predicate,
    start: opener && isWordIn(opener, COORDINATORS) ? opener : first,
    subordinator: isEmbedded ? 'that' : null,
  };
}

/** Whether the words before `token` are a time or place phrase, as in "Last night I ...". */
function isFrontedPhrase(token: Token): boolean {
  let first = token;
  while (first.previous && !hasTag(first.previous, 'PUNCT', 'CCONJ')) first = first.previous;
  return (
    hasTag(first, 'ADP', 'ADV', 'NUM') ||
    isLemmaIn(token.previous, TIME_NOUNS) ||
    /^(last|next|this|that|one|every|yesterday|today|tomorrow|a)$/.test(first.word)
  );
}

/** Whether `verb`, which follows "and" or "but", could instead continue an infinitive or a participle. */
function hasNonFiniteVerbBetween(previous: Predicate, verb: Token): boolean {
  for (let token = previous.verb.next; token && token !== verb; token = token.next) {
    if (
      isWord(token, 'to') &&
      !hasTag(token.next, 'DET', 'PRON', 'PROPN') &&
      token.next?.verb &&
      !isWord(token.next, 'school', 'work', 'bed')
    )
      return true;
    if (isVerb(token) && (!hasVerbForm(token, 'gerund') || token === previous.mainVerb)) return true;
  }
  return false;
}

export function findPredicates(tokens: readonly Token[]): Predicate[] {
  const predicates: Predicate[] = [];
  for (const verb of tokens) {
    if (!isVerb(verb) || hasVerbForm(verb, 'gerund') || isWord(verb, 'be', 'been')) continue;
    if (!verb.verb && !isWordIn(verb, MODALS)) continue;
    const before = findPreviousNonAdverb(verb);
    const previous = predicates.at(-1);

    if (previous && isWord(before, 'and', 'but', 'or')) {
      const isFinite = isWordIn(verb, ALWAYS_FINITE_VERBS) || !hasNonFiniteVerbBetween(previous, verb);
      const { subject, subordinator } = previous;
      if (isFinite)
        predicates.push({ ...createClause(verb, null), subject, subordinator, coordinatedWith: previous });
      continue;
    }
    const subject = before ? findSubject(before) : null;
    const invertedSubject = isInverted(verb) ? findSimplePhrase(findNextNonAdverb(verb) ?? verb) : null;
    if (invertedSubject)
      predicates.push({ ...createClause(verb, null), subject: invertedSubject, subordinator: null });
    else if (previous?.mainVerb !== verb && (subject || isWordIn(verb, ALWAYS_FINITE_VERBS)))
      predicates.push(
        createClause(verb, subject, predicates.length === 1 && Boolean(previous?.subordinator)),
      );
  }
  return predicates;
}
