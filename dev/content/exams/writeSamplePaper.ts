import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { writeContentFile } from '@/dev/content/generator/writeContentFile';
import { type NarrationLine, writeNarration } from '@/dev/media/writeNarration';

import type { Picture, SampleGroup, SampleItem, SamplePaper } from './SamplePaper';
import { writePicture } from './writePicture';

/** Converts "W: (A) Yes." to the female voice saying "A.", a pause, and "Yes.". */
function convertScriptLine(line: string, speed: number | undefined): NarrationLine[] {
  const match = /^([WM]): (?:\(([A-Z])\) )?(.+)$/.exec(line);
  if (!match?.[3]) throw new Error(`Script line "${line}" must start with "W: " or "M: ".`);
  const [, speaker, optionLetter, text] = match;
  const voice = speaker === 'W' ? 'female' : 'male';
  const letterLines = optionLetter ? [{ text: `${optionLetter}.`, pauseAfterSec: 0.3 }] : [];
  return [...letterLines, { text, pauseAfterSec: 0.7 }].map((part) => ({ ...part, voice, speed }));
}

function getOptionIndexes(letters = ''): number[] {
  return [...letters].map((letter) => letter.charCodeAt(0) - 'A'.charCodeAt(0));
}

/** Writes the paper's content.json, audio and pictures, in the format of a content directory. */
export async function writeSamplePaper(
  paper: SamplePaper,
  publishAt: string,
  outputDirectory: string,
): Promise<void> {
  const { id, speechSpeed, sections, ...paperFields } = paper;
  const directory = path.join(outputDirectory, id);
  const mediaJobs: (() => Promise<unknown>)[] = [];

  function addPicture(picture: Picture): string {
    const fileName = `${mediaJobs.length + 1}.webp`;
    mediaJobs.push(() => writePicture(picture, path.join(directory, fileName)));
    return fileName;
  }

  function addAudio(script: string[]): string {
    const fileName = `${mediaJobs.length + 1}.m4a`;
    const lines = script.flatMap((line) => convertScriptLine(line, speechSpeed));
    mediaJobs.push(() => writeNarration(lines, path.join(directory, fileName)));
    return fileName;
  }

  function convertOption(option: string | Picture) {
    return typeof option === 'string' ? { text: option } : { imageFile: addPicture(option) };
  }

  function convertItem({ options, answerLetters, points, ...item }: SampleItem, itemPoints: number) {
    return {
      ...item,
      points: points ?? itemPoints,
      options: options?.map(convertOption),
      answerIndexes: getOptionIndexes(answerLetters),
    };
  }

  function convertGroup({ passage, picture, script, optionBank, items }: SampleGroup, itemPoints: number) {
    return {
      passage,
      imageFile: picture && addPicture(picture),
      audioFile: script && addAudio(script),
      transcript: script?.join('\n'),
      optionBank: optionBank?.map(convertOption),
      items: items.map((item) => convertItem(item, itemPoints)),
    };
  }

  const content = {
    ...paperFields,
    publishAt,
    sections: sections.map(({ itemPoints, groups, ...section }) => ({
      ...section,
      groups: groups.map((group) => convertGroup(group, itemPoints)),
    })),
  };
  await mkdir(directory, { recursive: true });
  await writeContentFile(directory, content);
  for (const runJob of mediaJobs) await runJob();
}
