import { setAudioModeAsync } from 'expo-audio';

/**
 * Routes sound to the loudspeaker, also with the silent switch on. Only with `doNotMix` does expo-audio also
 * reset the quiet `measurement` mode that recording sets on iOS.
 */
export function setPlaybackMode(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false, interruptionMode: 'doNotMix' });
}
