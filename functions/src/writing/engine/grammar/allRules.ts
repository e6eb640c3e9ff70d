import type { Rule } from './Rule';
import { AGREEMENT_RULES } from './rules/agreementRules';
import { ARTICLE_RULES } from './rules/articleRules';
import { AUXILIARY_RULES } from './rules/auxiliaryRules';
import { CLASSIFIER_RULES } from './rules/classifierRules';
import { CLAUSE_RULES } from './rules/clauseRules';
import { COMPLEMENT_RULES } from './rules/complementRules';
import { CONDITIONAL_RULES } from './rules/conditionalRules';
import { NOUN_NUMBER_RULES, UNCOUNTABLE_PLURAL_RULE } from './rules/nounNumberRules';
import { PAST_NARRATIVE_RULE } from './rules/pastNarrativeRule';
import { PREDICATE_RULES } from './rules/predicateRules';
import { PREPOSITION_RULES } from './rules/prepositionRules';
import { REAL_WORD_RULE } from './rules/realWordRule';
import { PUNCTUATION_RULES } from './rules/punctuationRules';
import { MISSING_APOSTROPHE_RULE, SPELLING_RULES } from './rules/spellingRules';
import { TENSE_SEQUENCE_RULE } from './rules/tenseSequenceRule';
import { TIME_CUE_RULES } from './rules/timeCueRules';
import { WORD_CHOICE_RULES } from './rules/wordChoiceRules';
import { WORD_FORM_RULES } from './rules/wordFormRules';
import { WORD_ORDER_RULES } from './rules/wordOrderRules';

/** In order of precedence: where two rules mark the same words, the earlier one is reported. */
export const PATTERN_RULES: readonly Rule[] = [
  UNCOUNTABLE_PLURAL_RULE,
  ...SPELLING_RULES,
  ...WORD_ORDER_RULES,
  ...WORD_CHOICE_RULES,
  ...PREDICATE_RULES,
  ...CLAUSE_RULES,
  ...WORD_FORM_RULES,
  ...AUXILIARY_RULES,
  ...CONDITIONAL_RULES,
  ...TIME_CUE_RULES,
  TENSE_SEQUENCE_RULE,
  PAST_NARRATIVE_RULE,
  ...COMPLEMENT_RULES,
  ...AGREEMENT_RULES,
  MISSING_APOSTROPHE_RULE,
  ...PREPOSITION_RULES,
  ...NOUN_NUMBER_RULES,
  ...ARTICLE_RULES,
  REAL_WORD_RULE,
  ...PUNCTUATION_RULES,
];

export const RULES: readonly Omit<Rule, 'find'>[] = [...PATTERN_RULES, ...CLASSIFIER_RULES];
