import { SENTENCE_BOUNDARY } from '../../model/LanguageModel';
import type { EnglishModel } from '../../model/loadEnglishModel';
import { isCapitalized } from '../../text/letterCase';
import type { Token } from '../../text/Token';
import { selectMostFluent } from '../fluency';
import { checkEachToken, replaceToken, type Rule } from '../Rule';

/** Correctly spelled words that learners type for one another. */
const CONFUSION_SETS = `
  form from, quite quiet, though thought through, felling feeling, fell feel, filling feeling, were where,
  weather whether, accept except, than then, there their, to too, know now, no know, new knew, hear here,
  buy by, right write, peace piece, week weak, whole hole, meat meet, wear where, break brake, lose loose,
  live leave, life live, lives leaves, dessert desert, diary dairy, angel angle,  though tough,
  cloths clothes, breath breathe, affect effect, advice advise, choose chose, being begin, been being,
  think thing, thinks things, thank think, want went, wont want, dose does, collage college, costumer customer,
  principal principle, passed past, sing sign, trail trial, massage message, chicken kitchen, snake snack,
  of off, an and, and end, us use, as us, our are, he the, they the, them then, the then, you your, is it,
  if is, ever every, who how, mad made, mush much, must most, wold would, word world, work word, wit with,
  witch which, sow so, bee be, meed need, mu my, al all, ca can, soo so, ad and, se see, tho though,
  his this, hi he, hard heard, lean learn, fist first, belief believe, safe save, whit with, wen when, wan want,
  god good, grate great`;

const ALTERNATIVES = new Map<string, string[]>();
for (const words of CONFUSION_SETS.split(',').map((set) => set.trim().split(' '))) {
  for (const word of words) {
    ALTERNATIVES.set(word, [...(ALTERNATIVES.get(word) ?? []), ...words.filter((other) => other !== word)]);
  }
}

const MIN_FLUENCY_GAIN = 7;
/** The gain that an alternative needs when the training text does not have it in this context. */
const MIN_UNATTESTED_GAIN = 10;
const MIN_TARGET_COUNT = 60;
const MAX_RARE_WORD_COUNT = 15;
const MAX_RARE_WORD_LENGTH = 7;
const MIN_FREQUENCY_RATIO = 100;

/** A rare word such as "jut" is often a slip for a common neighbour such as "just". */
function listAlternatives(token: Token, { lexicon, speller }: EnglishModel): string[] {
  const listed = ALTERNATIVES.get(token.word);
  if (listed) return listed.filter((word) => lexicon.getCount(word) >= MIN_TARGET_COUNT);
  const count =
    Math.max(lexicon.getCount(token.word), lexicon.getCount(token.verb?.base ?? '')) -
    lexicon.getTagCount(token.word, 'PROPN');
  if (
    count > MAX_RARE_WORD_COUNT ||
    token.word.length > MAX_RARE_WORD_LENGTH ||
    !/^[a-z]{2,}$/.test(token.text)
  )
    return [];
  if (token.noun?.isPlural || token.isQuoted) return [];
  const inflections = [...Object.values(token.verb ?? {}), token.noun?.singular, token.noun?.plural];
  return speller
    .listNeighbors(token.word)
    .filter(
      (word) =>
        lexicon.getCount(word) >= (count + 2) * MIN_FREQUENCY_RATIO &&
        !inflections.includes(word) &&
        lexicon.getTagShare(word, 'PROPN') < 0.5,
    );
}

export const REAL_WORD_RULE: Rule = {
  id: 'real-word-typo',
  category: 'spelling',
  explain: ({ original, fix }) => ({
    'zh-TW': `「${original}」是另一個字。從前後文看，這裡應該是「${fix}」。`,
    en: `“${original}” is a different word. From the context, this should be “${fix}”.`,
  }),
  find: checkEachToken((token, sentence, model) => {
    if (token.kind !== 'word' || token.isRespelled || token.isClitic || token.next?.isClitic) return null;
    if (token.tag === 'PROPN' && isCapitalized(token.text)) return null;
    const { languageModel, lexicon } = model;
    const [before, after] = [
      token.previous?.word ?? SENTENCE_BOUNDARY,
      token.next?.word ?? SENTENCE_BOUNDARY,
    ];
    const isAttested = (word: string) =>
      languageModel.getCount(before, word) > 0 && languageModel.getCount(word, after) > 0;
    const isInLexicon = lexicon.getCount(token.word) > 0;
    if (isInLexicon && isAttested(token.word)) return null;

    const alternatives = listAlternatives(token, model);
    const select = (words: string[], minGain: number) =>
      selectMostFluent(
        words.map((word) => replaceToken(token, word)),
        sentence,
        model,
        minGain,
      );
    const fitsContext = (word: string) =>
      ALTERNATIVES.has(token.word) ? isAttested(word) : languageModel.getCount(before, word, after) > 0;
    // The language model scores all the words outside the lexicon as one frequent word, which hides the gain.
    const hiddenGain = isInLexicon ? 0 : MIN_FLUENCY_GAIN;
    return (
      select(alternatives.filter(fitsContext), MIN_FLUENCY_GAIN - hiddenGain) ??
      select(alternatives, MIN_UNATTESTED_GAIN - hiddenGain)
    );
  }),
};
