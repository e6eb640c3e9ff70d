import { SENTENCE_BOUNDARY } from '../../model/LanguageModel';
import { selectMostFluent } from '../fluency';
import { checkEachToken, replaceToken, type Rule } from '../Rule';

/** Correctly spelled words that learners type for one another. */
const CONFUSION_SETS = `
  form from, quite quiet, though thought through, felling feeling, fell feel, filling feeling, were where,
  weather whether, accept except, than then, there their, to too two, know now, no know, new knew, hear here,
  buy by, right write, peace piece, week weak, whole hole, meat meet, wear where, break brake, lose loose,
  live leave, life live, lives leaves, dessert desert, diary dairy, angel angle, tired tried, though tough,
  cloths clothes, breath breathe, affect effect, advice advise, choose chose, being begin, been being,
  think thing, thinks things, thank think, want went, wont want, dose does, collage college, costumer customer,
  principal principle, passed past, sing sign, trail trial, massage message, chicken kitchen, snake snack,
  of off, an and, and end, us use, as us, our are, he the, they the, them then, the then, you your, is it,
  if is, ever every, who how, mad made, mush much, must most, wold would, word world, work word, wit with,
  witch which, sow so, bee be, meed need, mu my, al all, ca can, soo so, ad and, se see, tho though,
  his this, hi he, hard heard, lean learn, fist first, belief believe, safe save, whit with, wen when, wan want`;

const ALTERNATIVES = new Map<string, string[]>();
for (const words of CONFUSION_SETS.split(',').map((set) => set.trim().split(' '))) {
  for (const word of words) {
    ALTERNATIVES.set(word, [...(ALTERNATIVES.get(word) ?? []), ...words.filter((other) => other !== word)]);
  }
}

const MIN_FLUENCY_GAIN = 7;
const MIN_TARGET_COUNT = 60;

export const REAL_WORD_RULE: Rule = {
  id: 'real-word-typo',
  category: 'spelling',
  explain: ({ original, fix }) => ({
    'zh-TW': `「${original}」是另一個字。從前後文看，這裡應該是「${fix}」。`,
    en: `“${original}” is a different word. From the context, this should be “${fix}”.`,
  }),
  find: checkEachToken((token, sentence, model) => {
    const alternatives =
      token.tag === 'PROPN' || token.next?.isClitic ? [] : (ALTERNATIVES.get(token.word) ?? []);
    const [before, after] = [
      token.previous?.word ?? SENTENCE_BOUNDARY,
      token.next?.word ?? SENTENCE_BOUNDARY,
    ];
    const isAttested = (word: string) =>
      model.languageModel.getCount(before, word) > 0 && model.languageModel.getCount(word, after) > 0;
    if (alternatives.length === 0 || isAttested(token.word)) return null;
    const candidates = alternatives
      .filter((word) => model.lexicon.getCount(word) >= MIN_TARGET_COUNT && isAttested(word))
      .map((word) => replaceToken(token, word));
    return selectMostFluent(candidates, sentence, model, MIN_FLUENCY_GAIN);
  }),
};
