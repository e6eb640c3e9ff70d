import { useQueryClient } from '@tanstack/react-query';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { useEffect, useRef } from 'react';

import { logError } from '@/services/logError';

import { getMediaUrlOptions } from './data/useMediaUrl';
import { useServices } from './useRuntime';

const SPEECH_OPTIONS = { language: 'en-US', rate: 0.9 };
/** Deactivating the iOS audio session at the end of a word would stop a video that has resumed. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

interface Pronounceable {
  term: string;
  audioKey: string | null;
}

/** Returns a function that plays a term's recording, or has the device speak it when none can be loaded. */
export function usePronunciation(): (word: Pronounceable) => void {
  const { connectivity, mediaStore } = useServices();
  const queryClient = useQueryClient();
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const latestWord = useRef<Pronounceable | null>(null);

  useEffect(
    () => () => {
      latestWord.current = null;
    },
    [],
  );

  async function findRecordingUrl(audioKey: string | null): Promise<string | null> {
    if (audioKey === null || !connectivity.getState().isOnline) return null;
    try {
      return await queryClient.fetchQuery({ ...getMediaUrlOptions(mediaStore, audioKey), retry: false });
    } catch (error) {
      logError(`Requesting the recording "${audioKey}"`, error);
      return null;
    }
  }

  async function pronounce(word: Pronounceable): Promise<void> {
    latestWord.current = word;
    const [url] = await Promise.all([
      findRecordingUrl(word.audioKey),
      setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false }),
      Speech.stop(),
    ]);
    // Another word was requested meanwhile, or the component has unmounted and released the player.
    if (latestWord.current !== word) return;
    player.pause();
    if (url === null) {
      Speech.speak(word.term, SPEECH_OPTIONS);
    } else {
      player.replace(url);
      player.play();
    }
  }

  return (word) => {
    pronounce({ ...word }).catch((error) => logError(`Pronouncing "${word.term}"`, error));
  };
}
