import { type AudioStatus, setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '@/services/logError';

export interface PlayAllowance {
  limit: number;
  playCount: number;
  onPlayCountChange: (playCount: number) => void;
}

const STATUS_INTERVAL_MS = 250;

/** A play counts once sound has started, is given back if playback fails, and survives a pause. */
export function useClipPlayback(url: string | null, allowance: PlayAllowance | undefined) {
  const player = useAudioPlayer(url, { updateInterval: STATUS_INTERVAL_MS });
  const status = useAudioPlayerStatus(player);
  const [phase, setPhase] = useState<'idle' | 'starting' | 'started' | 'failed'>('idle');

  const handleStatus = useEffectEvent(({ error, didJustFinish, currentTime }: AudioStatus) => {
    if (error) {
      if (phase === 'started') allowance?.onPlayCountChange(allowance.playCount - 1);
      setPhase('failed');
    } else if (phase === 'starting' && currentTime > 0) {
      allowance?.onPlayCountChange(allowance.playCount + 1);
      setPhase('started');
    } else if (phase === 'started' && didJustFinish) {
      setPhase('idle');
    }
  });

  useEffect(() => {
    const subscription = player.addListener('playbackStatusUpdate', (newStatus) => handleStatus(newStatus));
    return () => subscription.remove();
  }, [player]);

  useEffect(() => {
    setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    }).catch((error) => logError('Setting the audio mode', error));
  }, []);

  async function startPlay(): Promise<void> {
    try {
      if (status.currentTime > 0) await player.seekTo(0);
      setPhase('starting');
      player.play();
    } catch (error) {
      logError('Starting a listening clip', error);
      setPhase('failed');
    }
  }

  function togglePlayback(): void {
    if (status.playing) player.pause();
    else if (phase === 'idle') void startPlay();
    else player.play();
  }

  return {
    isPlaying: status.playing,
    hasFailed: phase === 'failed',
    isExhausted: phase === 'idle' && allowance !== undefined && allowance.playCount >= allowance.limit,
    positionSec: status.currentTime,
    durationSec: status.duration,
    togglePlayback,
  };
}
