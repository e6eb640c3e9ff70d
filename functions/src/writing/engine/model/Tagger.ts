import { TAGS, type Tag } from '../text/Token';
import type { Lexeme } from '../text/tokenize';
import type { Lexicon } from './Lexicon';

/** For each feature, one weight per entry of `TAGS`. */
export type TaggerWeights = Map<string, number[]>;

export type TaggerInput = Pick<Lexeme, 'kind' | 'text' | 'word'>;

const MIN_TAG_SHARE = 0.03;
const UNAMBIGUOUS_TAG_SHARE = 0.985;
const MIN_UNAMBIGUOUS_COUNT = 20;
const CLAUSE_BOUNDARY_PATTERN = /^([,;:.!?"]|but|so|because|when|if|that|which|who|while|although)$/;
const TAGS_BY_KIND = { number: 'NUM', punctuation: 'PUNCT', foreign: 'X', word: null } as const;

/** A greedy averaged-perceptron part-of-speech tagger. */
export class Tagger {
  private readonly tagClasses = new Map<string, string>();
  private readonly fixedTags = new Map<string, Tag>();

  constructor(
    lexicon: Lexicon,
    private readonly weights: TaggerWeights,
  ) {
    for (const [word, { count, tagCounts }] of lexicon.entries) {
      const tags = (Object.keys(tagCounts) as Tag[])
        .filter((tag) => (tagCounts[tag] ?? 0) >= count * MIN_TAG_SHARE)
        .sort((first, second) => (tagCounts[second] ?? 0) - (tagCounts[first] ?? 0));
      this.tagClasses.set(word, tags.slice(0, 3).join('/'));
      const [topTag] = tags;
      if (
        topTag &&
        count >= MIN_UNAMBIGUOUS_COUNT &&
        lexicon.getTagShare(word, topTag) >= UNAMBIGUOUS_TAG_SHARE
      ) {
        // A noun keeps going through the model, which tells "Apple" from "apple" and "phone" from "to phone".
        if (topTag !== 'NOUN') this.fixedTags.set(word, topTag);
      }
    }
  }

  /** `onPrediction` receives the features and the result of each decision of the model, for training. */
  tagSentence(
    lexemes: readonly TaggerInput[],
    onPrediction?: (index: number, features: string[], tag: Tag) => void,
  ): Tag[] {
    const tagClasses = lexemes.map(
      ({ kind, word }) => TAGS_BY_KIND[kind] ?? this.tagClasses.get(word) ?? '?',
    );
    const tags: Tag[] = [];
    let hasVerb = false;
    lexemes.forEach(({ kind, word }, index) => {
      let tag = TAGS_BY_KIND[kind] ?? this.fixedTags.get(word);
      if (!tag) {
        const features = listFeatures(lexemes, tagClasses, tags, hasVerb);
        tag = this.predictTag(features);
        onPrediction?.(index, features, tag);
      }
      tags.push(tag);
      hasVerb = !CLAUSE_BOUNDARY_PATTERN.test(word) && (hasVerb || tag === 'VERB' || tag === 'AUX');
    });
    return tags;
  }

  private predictTag(features: string[]): Tag {
    const scores = TAGS.map(() => 0);
    for (const feature of features) {
      const row = this.weights.get(feature) ?? [];
      for (let tagIndex = 0; tagIndex < row.length; tagIndex += 1) {
        scores[tagIndex] = (scores[tagIndex] ?? 0) + (row[tagIndex] ?? 0);
      }
    }
    return TAGS[scores.indexOf(Math.max(...scores))] ?? 'X';
  }
}

/** Whether a word after `index` in the same clause is most often a verb, and not an infinitive or gerund. */
function hasLaterVerb(lexemes: readonly TaggerInput[], tagClasses: string[], index: number): boolean {
  for (let laterIndex = index + 1; laterIndex < lexemes.length; laterIndex += 1) {
    const word = lexemes[laterIndex]?.word ?? '';
    if (CLAUSE_BOUNDARY_PATTERN.test(word) || word === 'and') return false;
    const isNonFinite = lexemes[laterIndex - 1]?.word === 'to' || word.endsWith('ing');
    if (!isNonFinite && /^(VERB|AUX)/.test(tagClasses[laterIndex] ?? '')) return true;
  }
  return false;
}

function listFeatures(lexemes: readonly TaggerInput[], tagClasses: string[], tags: Tag[], hasVerb: boolean) {
  const index = tags.length;
  const getWord = (offset: number) => lexemes[index + offset]?.word ?? '';
  const getClass = (offset: number) => tagClasses[index + offset] ?? '';
  const [word, tagClass, previousTag] = [getWord(0), getClass(0), tags[index - 1] ?? ''];
  const shape = `${/^[A-Z]/.test(lexemes[index]?.text ?? '')} ${index === 0}`;
  const verbContext = `${hasVerb} ${hasLaterVerb(lexemes, tagClasses, index)}`;
  return [
    `w ${word}`,
    `c ${tagClass}`,
    `s2 ${word.slice(-2)}`,
    `s3 ${word.slice(-3)}`,
    `shape ${shape}`,
    `shape,c ${shape} ${tagClass}`,
    `w-1 ${getWord(-1)}`,
    `w-2 ${getWord(-2)}`,
    `w+1 ${getWord(1)}`,
    `c+1 ${getClass(1)}`,
    `c+2 ${getClass(2)}`,
    `t-2,t-1 ${tags[index - 2] ?? ''} ${previousTag}`,
    `t-1,w ${previousTag} ${word}`,
    `t-1,c ${previousTag} ${tagClass}`,
    `w-1,c ${getWord(-1)} ${tagClass}`,
    `c,c+1 ${tagClass} ${getClass(1)}`,
    `w,c+1 ${word} ${getClass(1)}`,
    `w,w+1 ${word} ${getWord(1)}`,
    `verbs,t-1 ${verbContext} ${previousTag}`,
    `verbs,t-1,c ${verbContext} ${previousTag} ${tagClass}`,
  ];
}
