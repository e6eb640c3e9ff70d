import type { CardWord } from '@/components/WordCard';
import type { ArticleParagraph } from '@/domain/article/articleParagraph';
import { listParagraphWords } from '@/domain/article/paragraphWords';
import type { GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { listWords, type WordOccurrence } from '@/domain/glossary/wordOccurrence';
import type { PairedCue } from '@/domain/subtitles/cue';

import { getVideoReference, type PlayableVideo } from '../PlayableVideo';

export type VideoWord = CardWord & Pick<WordOccurrence, 'startIndex'>;

const getCueSentence = ({ en, zh }: PairedCue) => ({ en, zh: zh || null });

/** A word that `cue` says takes its sentence from it, and its review card returns to its position. */
function createVideoWord(
  video: PlayableVideo,
  occurrence: WordOccurrence,
  cue: PairedCue | undefined,
): VideoWord {
  const { sentence, ...word } = occurrence;
  const source = { ...getVideoReference(video), startSec: cue?.startSec ?? 0 };
  return {
    ...word,
    origin: { sentence: cue ? getCueSentence(cue) : sentence, source, sourceTitle: video.title },
  };
}

export function listCueWords(
  video: PlayableVideo,
  cue: PairedCue,
  glossaryIndex: GlossaryIndex,
): VideoWord[] {
  return listWords(cue.en, glossaryIndex, () => getCueSentence(cue)).map((word) =>
    createVideoWord(video, word, cue),
  );
}

export function listArticleWords(
  video: PlayableVideo,
  paragraph: ArticleParagraph,
  glossaryIndex: GlossaryIndex,
): VideoWord[] {
  return listParagraphWords(paragraph, glossaryIndex).map((word) => {
    const cue = video.cues.find(({ en }) => en === word.sentence.en);
    return createVideoWord(video, word, cue);
  });
}
