import type { Exam, ItemType, Scale, Skill } from '@/domain/exams/exam';

/** An emoji whose center is at `x`, `y`. All three numbers are pixels of a 720 × 480 picture. */
export type Sprite = [emojiName: string, x: number, y: number, size: number];

export interface Picture {
  backdrop: 'indoor' | 'outdoor' | 'plain';
  sprites: Sprite[];
}

export interface SampleItem {
  type: ItemType;
  stem: string;
  /** Defaults to the section's `itemPoints`. */
  points?: number;
  options?: (string | Picture)[];
  /** The letters of the right options, such as "B" or "ACD". */
  answerLetters?: string;
  acceptedAnswers?: string[];
  explanation: string;
}

export interface SampleGroup {
  passage?: string;
  picture?: Picture;
  /** Spoken lines, each starting with "W: " or "M: " for its voice. */
  script?: string[];
  optionBank?: string[];
  items: SampleItem[];
}

export interface SampleSection {
  name: string;
  instructions: string;
  skill: Skill;
  itemPoints: number;
  playLimit?: number;
  groups: SampleGroup[];
}

export interface SamplePaper {
  id: string;
  exam: Exam;
  title: string;
  isShort: boolean;
  timeLimitMin: number;
  scale: Scale;
  /** The narration speed of a paper with listening sections. */
  speechSpeed?: number;
  sections: SampleSection[];
}
