import type { Lexeme } from './tokenize';

/** Universal part-of-speech tags. */
export const TAGS = [
  'NOUN',
  'PROPN',
  'VERB',
  'AUX',
  'ADJ',
  'ADV',
  'PRON',
  'DET',
  'ADP',
  'PART',
  'NUM',
  'CCONJ',
  'SCONJ',
  'INTJ',
  'PUNCT',
  'X',
] as const;
export type Tag = (typeof TAGS)[number];

export const VERB_FORMS = ['base', 'thirdPerson', 'past', 'participle', 'gerund'] as const;
export type VerbForm = (typeof VERB_FORMS)[number];
export type Conjugation = Record<VerbForm, string>;

export interface NounForms {
  singular: string;
  plural: string;
  isPlural: boolean;
}

export interface Token extends Lexeme {
  /** The position in the sentence. */
  index: number;
  tag: Tag;
  lemma: string;
  /** Set whenever the word can be a verb, whatever `tag` says. */
  verb: Conjugation | null;
  /** Set whenever the word can be a noun, whatever `tag` says. */
  noun: NounForms | null;
  isQuoted: boolean;
  isFullWidth: boolean;
  /** True when the spelling checker has replaced `word`; `text` is still what the learner wrote. */
  isRespelled: boolean;
  previous: Token | undefined;
  next: Token | undefined;
}
