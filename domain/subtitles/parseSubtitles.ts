import { decodeHTMLStrict } from 'entities';

import { AppError } from '@/domain/AppError';

import type { Cue, TimeRange } from './cue';

const TIMING_ARROW = '-->';
const TIMESTAMP = String.raw`(?:\d+:)?[0-5]?\d:[0-5]?\d(?:[.,]\d{1,3})?`;
const TIMING_PATTERN = new RegExp(String.raw`^(${TIMESTAMP})\s*${TIMING_ARROW}\s*(${TIMESTAMP})(?:\s|$)`);
const WEBVTT_METADATA_PATTERN = /^(NOTE|STYLE|REGION)(\s|$)/;
/** A tag starts with a letter or is an inline timestamp, so the "<" of "2 < 3" is text. */
const MARKUP_PATTERN = /<rt>[^<]*|<\/?[a-z][^<>]*>|<\d+:[\d:.]+>|\{\\[^{}]*\}/gi;

interface Line {
  lineNumber: number;
  text: string;
}

/**
 * Parses WebVTT or SRT into cues of plain text, ordered by start time. The lines of a cue are
 * separated by "\n", and cues without text are dropped. Throws `invalidInput` for malformed input.
 */
export function parseSubtitles(text: string): Cue[] {
  if (text.includes('\0')) {
    throw new AppError('invalidInput', 'The subtitles are encoded as UTF-16. Save them as UTF-8.');
  }
  if (text.includes('\uFFFD')) {
    throw new AppError('invalidInput', 'The subtitles are not UTF-8 (Big5 or ANSI?). Save them as UTF-8.');
  }

  const isWebVtt = /^\s*WEBVTT/.test(text);
  const blocks = splitCueBlocks(text, isWebVtt);
  if (blocks.length === 0 && !isWebVtt) {
    throw new AppError('invalidInput', `The subtitles are not WebVTT or SRT: no line has "${TIMING_ARROW}".`);
  }
  return blocks
    .map(({ timingLine, textLines }) => ({ ...parseTiming(timingLine), text: stripMarkup(textLines) }))
    .filter((cue) => cue.text !== '')
    .sort((first, second) => first.startSec - second.startSec);
}

/** Splits at timing lines and not at blank lines, which real files both omit and put inside cues. */
function splitCueBlocks(text: string, isWebVtt: boolean): { timingLine: Line; textLines: string[] }[] {
  const lines = text.split(/\r\n|\r|\n/).map((line) => line.trim());
  const blocks: { timingLine: Line; textLines: string[] }[] = [];
  let isInMetadata = false;

  lines.forEach((line, index) => {
    const followsBlankLine = lines[index - 1] === '';
    if (isWebVtt && followsBlankLine) isInMetadata = WEBVTT_METADATA_PATTERN.test(line);

    if (isTimingLine(line)) {
      blocks.push({ timingLine: { lineNumber: index + 1, text: line }, textLines: [] });
      isInMetadata = false;
      return;
    }
    const isCueNumber = !isWebVtt && /^\d+$/.test(line);
    const isIdentifier = (followsBlankLine || isCueNumber) && isTimingLine(lines[index + 1] ?? '');
    if (!isIdentifier && !isInMetadata) blocks.at(-1)?.textLines.push(line);
  });
  return blocks;
}

/** Also matches a mistyped timing, so that it is reported and not shown as the previous cue's text. */
function isTimingLine(line: string): boolean {
  return /^\d+[:：][\d:：.,，]+\s*[-–—]+\s*>/.test(line);
}

function parseTiming({ lineNumber, text }: Line): TimeRange {
  const [, start, end] = TIMING_PATTERN.exec(text) ?? [];
  if (start === undefined || end === undefined) {
    throw new AppError(
      'invalidInput',
      `Line ${lineNumber}: expected a timing such as "00:00:01.000 --> 00:00:03.500", found "${text}".`,
    );
  }
  const range = { startSec: parseTimestamp(start), endSec: parseTimestamp(end) };
  if (range.endSec < range.startSec) {
    throw new AppError(
      'invalidInput',
      `Line ${lineNumber}: the cue ends (${end}) before it starts (${start}).`,
    );
  }
  return range;
}

function parseTimestamp(timestamp: string): number {
  const seconds = timestamp
    .replace(',', '.')
    .split(':')
    .reduce((total, field) => total * 60 + Number(field), 0);
  return Math.round(seconds * 1000) / 1000;
}

function stripMarkup(lines: string[]): string {
  return decodeHTMLStrict(lines.join('\n').replace(MARKUP_PATTERN, ''))
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
}
