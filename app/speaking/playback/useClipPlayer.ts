import { useQueryClient } from '@tanstack/react-query';
import { useAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useToast } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { getMediaUrlOptions } from '@/hooks/data/useMediaUrl';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';
import { logError } from '@/services/logError';

import { setPlaybackMode } from './setPlaybackMode';

/** Deactivating the iOS audio session after a clip would stop a recording that has just started. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** A stored recording or, without `audioKey`, text for the device to speak. */
export interface Clip {
  text: string;
  audioKey: string | null;
}

function stopSpeech(): void {
  Speech.stop().catch((error) => logError('Stopping speech', error));
}

/** Plays one clip at a time. */
export function useClipPlayer() {
  const { mediaStore } = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { playbackFailed } = useDictionary(speakingDictionary);
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const [activeClip, setActiveClip] = useState<Clip | null>(null);
  const latestClip = useRef<Clip | null>(null);

  const stop = useCallback(() => {
    latestClip.current = null;
    setActiveClip(null);
    player.pause();
    stopSpeech();
  }, [player]);

  const reportFailure = useCallback(
    (error: unknown) => {
      logError('Playing a clip', error);
      setActiveClip(null);
      showToast(playbackFailed, { tone: 'error' });
    },
    [showToast, playbackFailed],
  );

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (error) reportFailure(error);
      else if (didJustFinish) setActiveClip(null);
    });
    return () => subscription.remove();
  }, [player, reportFailure]);

  useEffect(
    () => () => {
      latestClip.current = null;
      stopSpeech();
    },
    [],
  );

  async function startClip(clip: Clip): Promise<void> {
    const [url] = await Promise.all([
      clip.audioKey &&
        queryClient.fetchQuery({ ...getMediaUrlOptions(mediaStore, clip.audioKey), retry: false }),
      setPlaybackMode(),
    ]);
    if (latestClip.current !== clip) return;
    if (url) {
      player.replace(url);
      player.play();
      return;
    }
    const onEnd = () => setActiveClip((currentClip) => (currentClip === clip ? null : currentClip));
    Speech.speak(clip.text, { language: 'en-US', rate: 0.9, onDone: onEnd, onError: onEnd });
  }

  function play({ text, audioKey }: Clip): void {
    const clip = { text, audioKey };
    stop();
    latestClip.current = clip;
    setActiveClip(clip);
    startClip(clip).catch(reportFailure);
  }

  const isPlaying = ({ text, audioKey }: Clip) =>
    activeClip?.text === text && activeClip.audioKey === audioKey;
  return { play, stop, isPlaying };
}
