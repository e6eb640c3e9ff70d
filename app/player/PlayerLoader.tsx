import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOpenLibrary } from '@/app/magazine/useOpenLibrary';
import { ErrorState, OfflineState, Screen } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { playerDictionary } from '@/constants/i18n/player';
import { getErrorCode } from '@/domain/AppError';
import { watchProgressSchema } from '@/domain/progress/watchProgress';
import { getRecordPath } from '@/domain/sync/recordPaths';
import type { Resource } from '@/hooks/data/Resource';
import { useDocument } from '@/hooks/data/useDocument';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';

import type { PlayableVideo } from './PlayableVideo';
import { Player } from './Player';
import { PlayerSkeleton } from './PlayerSkeleton';

interface PlayerLoaderProps extends Resource<PlayableVideo> {
  mediaId: string;
  startSec: number | undefined;
}

/** Shows the loading, offline or error state until the video can be opened, and the player from then on. */
export function PlayerLoader({ mediaId, startSec, data: video, ...request }: PlayerLoaderProps) {
  const strings = useDictionary(playerDictionary);
  const navigation = useNavigation();
  const browse = { label: useDictionary(magazineDictionary).browseLibrary, onPress: useOpenLibrary() };
  const isOnline = useIsOnline();
  const [hasBeenOnline, setHasBeenOnline] = useState(isOnline);
  if (isOnline && !hasBeenOnline) setHasBeenOnline(true);

  const isMissing = getErrorCode(request.error) === 'notFound';
  const progressPath = getRecordPath(useSession().user.uid, 'watchProgress', mediaId);
  const progress = useDocument(isMissing ? null : progressPath, watchProgressSchema, {
    isAlwaysRefetched: true,
  });
  // Playing from 0 without knowing the saved position would overwrite it.
  const progressError = progress.data === undefined ? progress.error : null;

  if (video && hasBeenOnline && !progressError) {
    const currentProgress = progress.isRevalidating ? undefined : progress.data;
    return <Player key={video.videoKey} video={video} startSec={startSec} progress={currentProgress} />;
  }

  const error = request.error ?? progressError;
  if (isOnline && !error) return <PlayerSkeleton />;

  const retry = () => void Promise.all([request.refetch(), progress.refetch()]);
  const savedSec = progress.data?.positionSec;
  const resumeMessage = savedSec ? `\n${strings.resumeMessage(formatClock(savedSec))}` : '';
  return (
    <Screen title={video?.title ?? progress.data?.title}>
      {isOnline && getErrorCode(error) !== 'offline' ? (
        <ErrorState error={error} {...(isMissing ? { action: browse } : { onRetry: retry })} />
      ) : (
        <OfflineState
          message={strings.offlineMessage + resumeMessage}
          onRetry={retry}
          secondaryAction={{ label: strings.seeDownloads, onPress: () => navigation.navigate('Downloads') }}
        />
      )}
    </Screen>
  );
}
