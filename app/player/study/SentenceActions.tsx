import { SaySentenceChip } from '@/app/speaking/SaySentenceChip';
import { Chip, Row } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { wordsDictionary } from '@/constants/i18n/words';
import type { PairedCue } from '@/domain/subtitles/cue';
import { useDictionary } from '@/hooks/useDictionary';

import { getVideoReference } from '../PlayableVideo';
import { usePlayback, usePlayer } from '../PlayerContext';
import { listCueWords } from './videoWords';
import { useWordLookup } from './WordLookup';

/** The actions under the transcript's active sentence. */
export function SentenceActions({ cue, cueIndex }: { cue: PairedCue; cueIndex: number }) {
  const strings = useDictionary(playerDictionary);
  const { lookUpWords } = useDictionary(wordsDictionary);
  const { video } = usePlayer();
  const { glossaryIndex, showWordList } = useWordLookup();
  const isLooping = usePlayback((state) => state.loopIndex !== null);
  const toggleLoop = usePlayback((state) => state.toggleLoop);
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip icon="repeat" label={strings.loopSentence} isSelected={isLooping} onPress={toggleLoop} />
      <Chip
        icon="search"
        label={lookUpWords}
        onPress={() => showWordList(listCueWords(video, cue, glossaryIndex))}
      />
      {video.kind !== 'preview' && (
        <SaySentenceChip sourceType={getVideoReference(video).type} sourceId={video.id} cueIndex={cueIndex} />
      )}
    </Row>
  );
}
