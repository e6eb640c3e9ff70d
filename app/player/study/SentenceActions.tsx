import { SaySentenceChip } from '@/app/speaking/SaySentenceChip';
import { Chip, Row } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { useDictionary } from '@/hooks/useDictionary';

import { getVideoReference } from '../PlayableVideo';
import { usePlayback, usePlayer } from '../PlayerContext';

/** The actions under the transcript's active sentence. */
export function SentenceActions({ cueIndex }: { cueIndex: number }) {
  const strings = useDictionary(playerDictionary);
  const { video } = usePlayer();
  const isLooping = usePlayback((state) => state.loopIndex !== null);
  const toggleLoop = usePlayback((state) => state.toggleLoop);
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip icon="repeat" label={strings.loopSentence} isSelected={isLooping} onPress={toggleLoop} />
      {video.kind !== 'preview' && (
        <SaySentenceChip sourceType={getVideoReference(video).type} sourceId={video.id} cueIndex={cueIndex} />
      )}
    </Row>
  );
}
