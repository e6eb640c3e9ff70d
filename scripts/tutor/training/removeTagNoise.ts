import type { Lexicon } from '@/functions/src/writing/engine/model/Lexicon';
import { Morphology } from '@/functions/src/writing/engine/text/Morphology';
import type { Tag } from '@/functions/src/writing/engine/text/Token';
import { createWordSet, MODALS, NOMINATIVE_PRONOUNS } from '@/functions/src/writing/engine/text/wordClasses';

import type { TaggedWord } from './tagCorpus';

const MIN_INFLECTED_SHARE = 0.015;
const NEVER_NOUNS = createWordSet('like go get make know think say see give tell become seem');

/** Corrects the tags that the corpus itself contradicts: "people" is no verb, for "peopled" hardly occurs. */
export function removeTagNoise(corpus: TaggedWord[][], lexicon: Lexicon): TaggedWord[][] {
  const morphology = new Morphology(lexicon);

  const isFalseVerb = (word: string) => {
    const verb = morphology.findVerb(word);
    const inflectedCount = verb ? lexicon.getCount(verb.past) + lexicon.getCount(verb.gerund) : 0;
    return (
      lexicon.getTagShare(word, 'NOUN') > 0.5 && inflectedCount < lexicon.getCount(word) * MIN_INFLECTED_SHARE
    );
  };
  const chooseTag = ({ word, tag }: TaggedWord, previous: TaggedWord | undefined): Tag => {
    if (tag === 'VERB') return isFalseVerb(word) ? 'NOUN' : tag;
    if (tag !== 'NOUN' || !previous) return tag;
    const followsSubject =
      NOMINATIVE_PRONOUNS.has(previous.word) || (MODALS.has(previous.word) && previous.tag === 'AUX');
    if (followsSubject && morphology.findVerb(word) && !isFalseVerb(word)) return 'VERB';
    if (!NEVER_NOUNS.has(word) || previous.tag === 'DET') return tag;
    return word === 'like' && previous.tag !== 'PART' ? 'ADP' : 'VERB';
  };

  return corpus.map((sentence) =>
    sentence.map((taggedWord, index) => {
      const tag = chooseTag(taggedWord, sentence[index - 1]);
      return tag === taggedWord.tag ? taggedWord : { ...taggedWord, tag };
    }),
  );
}
