import { Button } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { playerDictionary } from '@/constants/i18n/player';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';

import type { PlaybackFailure } from '../playback/useVideoSource';
import { usePlayback } from '../PlayerContext';
import { StageMessage } from './StageMessage';

export function FailureMessage({ failure, onRetry }: { failure: PlaybackFailure; onRetry: () => void }) {
  const strings = useDictionary(playerDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const clock = usePlayback((state) => formatClock(state.playhead.positionSec));
  const isOffline = failure === 'offline';
  return (
    <StageMessage
      title={isOffline ? commonStrings.errors.offline : strings.playbackFailed}
      message={isOffline ? strings.resumeMessage(clock) : strings.positionKept(clock)}
    >
      <Button size="small" variant="secondary" icon="refresh" label={commonStrings.retry} onPress={onRetry} />
    </StageMessage>
  );
}
