import type { Cue, PairedCue, TimeRange } from './cue';

const HAN_CHARACTER_PATTERN = /[\u3400-\u9fff]/;

/**
 * Returns one entry per English cue, with the Chinese that is spoken over it. The tracks may be
 * segmented differently, so they are matched by time: each Chinese cue goes to the English cue that it
 * overlaps most, and an English cue that receives none shares the Chinese cue that it overlaps most.
 */
export function pairCues(englishCues: Cue[], chineseCues: Cue[]): PairedCue[] {
  const assignedCues = new Map<Cue, Cue[]>();
  for (const chineseCue of chineseCues) {
    const englishCue = findLargestOverlap(englishCues, chineseCue);
    if (englishCue) assignedCues.set(englishCue, [...(assignedCues.get(englishCue) ?? []), chineseCue]);
  }

  return englishCues.map((englishCue) => {
    const translations = assignedCues.get(englishCue) ?? findSharedTranslation(chineseCues, englishCue);
    return {
      startSec: englishCue.startSec,
      endSec: englishCue.endSec,
      en: englishCue.text.replaceAll('\n', ' '),
      zh: translations.map(getChineseText).join(' '),
    };
  });
}

/** A Chinese cue that covers less than half of `englishCue` only spills over from its neighbor. */
function findSharedTranslation(chineseCues: Cue[], englishCue: Cue): Cue[] {
  const chineseCue = findLargestOverlap(chineseCues, englishCue);
  const halfDurationSec = (englishCue.endSec - englishCue.startSec) / 2;
  return chineseCue && getOverlapSec(chineseCue, englishCue) >= halfDurationSec ? [chineseCue] : [];
}

function findLargestOverlap(cues: Cue[], range: TimeRange): Cue | null {
  let bestCue: Cue | null = null;
  let bestOverlapSec = 0;
  for (const cue of cues) {
    const overlapSec = getOverlapSec(cue, range);
    if (overlapSec > bestOverlapSec) [bestCue, bestOverlapSec] = [cue, overlapSec];
  }
  return bestCue;
}

function getOverlapSec(first: TimeRange, second: TimeRange): number {
  return Math.min(first.endSec, second.endSec) - Math.max(first.startSec, second.startSec);
}

/** Bilingual tracks repeat the English on a line of its own, which would then be shown twice. */
function getChineseText(cue: Cue): string {
  const lines = cue.text.split('\n');
  const chineseLines = lines.filter((line) => HAN_CHARACTER_PATTERN.test(line));
  return (chineseLines.length > 0 ? chineseLines : lines).join(' ');
}
