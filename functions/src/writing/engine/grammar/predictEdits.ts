import { SENTENCE_BOUNDARY } from '../model/LanguageModel';
import type { EnglishModel } from '../model/loadEnglishModel';
import type { Sentence } from '../text/analyzeText';
import { createAdverb, getIndefiniteArticle } from '../text/inflection';
import { VERB_FORMS, type Token } from '../text/Token';
import { isWord } from '../text/tokenQueries';
import { createFeatureExtractor } from './editFeatures';
import { computeFluencyGain } from './fluency';
import { insertBefore, replaceToken, type Finding } from './Rule';

/** An edit that the classifier proposes. */
export interface PredictedEdit {
  token: Token;
  /** "delete", or "insert:", "replace:" or "form:" and its argument. */
  label: string;
  finding: Finding;
  /** The classifier's log odds, adjusted by the fluency gain. */
  confidence: number;
}

const MIN_LOG_ODDS = -1;
const FLUENCY_WEIGHT = 0.25;
/** The mean log probability that a word costs. Without this allowance every deletion would gain fluency. */
const WORD_COST = 2;

function changeForm(token: Token, formName: string, { lexicon }: EnglishModel): Finding | null {
  const { verb, noun, next } = token;
  if (formName === 'gerund' && isWord(token, 'to'))
    return next?.verb ? { first: token, last: next, replacement: next.verb.gerund, cue: '' } : null;
  if (formName === 'infinitive') return verb && replaceToken(token, `to ${verb.base}`);
  const verbForm = VERB_FORMS.find((form) => form === formName);
  const word =
    formName === 'adverb'
      ? createAdverb(token.word)
      : formName === 'plural' || formName === 'singular'
        ? noun?.[formName]
        : verbForm && verb?.[verbForm];
  return word && word !== token.word && lexicon.getCount(word) > 0 ? replaceToken(token, word) : null;
}

function createFinding(token: Token, label: string, model: EnglishModel): Finding | null {
  const [operation, argument = ''] = label.split(':');
  const spellBefore = (following: Token | undefined) =>
    argument === 'a' ? getIndefiniteArticle(following?.word ?? '') : argument.replace(/^i$/, 'I');
  if (operation === 'insert') return insertBefore(token, spellBefore(token));
  if (operation === 'replace') return replaceToken(token, spellBefore(token.next));
  return operation === 'delete' ? replaceToken(token, '') : changeForm(token, argument, model);
}

/** The most probable edit of each token of `sentence` that may need one. */
export function predictEdits(sentence: Sentence, model: EnglishModel): PredictedEdit[] {
  const listFeatures = createFeatureExtractor(sentence, model.lexicon);
  // Wording that the training text has is left alone, whatever the classifier would prefer.
  const isAttestedTrigram = (start: number) =>
    model.languageModel.getCount(
      ...[0, 1, 2].map((step) => sentence.words[start + step] ?? SENTENCE_BOUNDARY),
    ) > 0;

  return sentence.tokens.flatMap((token) => {
    if (token.kind !== 'word' || token.isRespelled || token.isClitic || isAttestedTrigram(token.index - 1))
      return [];
    const [prediction] = model.editClassifier.predictEdits(listFeatures(token), MIN_LOG_ODDS);
    if (!prediction || (prediction.label.startsWith('insert:') && isAttestedTrigram(token.index - 2)))
      return [];
    const finding = createFinding(token, prediction.label, model);
    if (!finding) return [];
    const wordCountChange =
      finding.replacement.split(' ').filter(Boolean).length - (finding.last.index - finding.first.index + 1);
    const gain = computeFluencyGain(finding, sentence, model) + WORD_COST * wordCountChange;
    return {
      token,
      label: prediction.label,
      finding,
      confidence: prediction.logOdds + FLUENCY_WEIGHT * gain,
    };
  });
}
