import { getOptionLetter } from '@/domain/exams/exam';

import type { Picture, SampleGroup, SampleItem } from './SamplePaper';

type Options = (string | Picture)[];

export function createChoice(
  stem: string,
  options: Options,
  answerLetters: string,
  explanation: string,
): SampleItem {
  return {
    type: answerLetters.length > 1 ? 'multiple' : 'single',
    stem,
    options,
    answerLetters,
    explanation,
  };
}

/** A numbered blank of the group's passage. */
export function createBlank(options: Options, answerLetter: string, explanation: string): SampleItem {
  return createChoice('', options, answerLetter, explanation);
}

/** A numbered blank that is filled from the group's option bank. */
export function createBankBlank(answerLetter: string, explanation: string): SampleItem {
  return createBlank([], answerLetter, explanation);
}

export function createFillIn(stem: string, acceptedAnswers: string[], explanation: string): SampleItem {
  return { type: 'fillIn', stem, acceptedAnswers, explanation };
}

/** Puts each item in a group of its own. */
export function createStandaloneGroups(...items: SampleItem[]): SampleGroup[] {
  return items.map((item) => ({ items: [item] }));
}

interface SpokenChoice {
  picture?: Picture;
  prompt: string;
  options: string[];
  answerLetters: string;
  explanation: string;
}

/** An item whose options are read aloud by the second speaker and not printed. */
export function createSpokenGroup({
  picture,
  prompt,
  options,
  answerLetters,
  explanation,
}: SpokenChoice): SampleGroup {
  const speaker = prompt.startsWith('W: ') ? 'M' : 'W';
  const unprintedOptions = options.map(() => '');
  return {
    picture,
    script: [prompt, ...options.map((option, index) => `${speaker}: (${getOptionLetter(index)}) ${option}`)],
    items: [createChoice('', unprintedOptions, answerLetters, explanation)],
  };
}

/** A picture of up to three emoji side by side. */
export function createRowPicture(...emojiNames: string[]): Picture {
  const columnWidth = 680 / emojiNames.length;
  const size = Math.min(360, columnWidth - 20);
  return {
    backdrop: 'plain',
    sprites: emojiNames.map((emojiName, index) => [emojiName, 20 + columnWidth * (index + 0.5), 240, size]),
  };
}

export function joinParagraphs(...paragraphs: string[]): string {
  return paragraphs.join('\n\n');
}

export function joinLines(...lines: string[]): string {
  return lines.join('\n');
}
