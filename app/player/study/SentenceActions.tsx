import { Chip, Row } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { useDictionary } from '@/hooks/useDictionary';

import { usePlayback } from '../PlayerContext';

/** The actions under the transcript's active sentence. */
export function SentenceActions() {
  const strings = useDictionary(playerDictionary);
  const isLooping = usePlayback((state) => state.loopIndex !== null);
  const toggleLoop = usePlayback((state) => state.toggleLoop);
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Chip icon="repeat" label={strings.loopSentence} isSelected={isLooping} onPress={toggleLoop} />
    </Row>
  );
}
