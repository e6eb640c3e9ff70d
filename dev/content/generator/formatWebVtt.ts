import type { Cue } from '@/domain/subtitles/cue';

function formatTimestamp(timeSec: number): string {
  return new Date(Math.round(timeSec * 1000)).toISOString().slice(11, 23);
}

export function formatWebVtt(cues: Cue[]): string {
  const blocks = cues.map(
    ({ startSec, endSec, text }) => `${formatTimestamp(startSec)} --> ${formatTimestamp(endSec)}\n${text}\n`,
  );
  return ['WEBVTT\n', ...blocks].join('\n');
}
