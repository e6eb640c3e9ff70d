import { findSentence } from '@/domain/review/findSentence';

import { type Answer, getSelectedIndexes, getTypedText } from './answer';
import { getOptionLetter } from './exam';
import type { ExamContent, ExamGroup, ExamItem, ExamOption, ExamSection } from './paper';
import { BLANK_TEXT, fillBlanks } from './passage';

/** An item together with the group and the section that it belongs to. */
export interface Question {
  item: ExamItem;
  group: ExamGroup;
  section: ExamSection;
}

/** Lists the questions of one section in paper order, or of all sections if `sectionIndex` is null. */
export function listQuestions(content: ExamContent, sectionIndex: number | null): Question[] {
  return content.sections
    .filter((_section, index) => sectionIndex === null || index === sectionIndex)
    .flatMap((section) =>
      section.groups.flatMap((group) => group.items.map((item) => ({ item, group, section }))),
    );
}

export function getItemOptions(item: ExamItem, group: ExamGroup): ExamOption[] {
  return item.options.length > 0 ? item.options : group.optionBank;
}

export function hasMaterial(group: ExamGroup): boolean {
  return group.passage !== '' || group.imageKey !== null;
}

/** Returns the sentence of the passage that holds the item's blank, or an empty string if it has none. */
export function getBlankSentence({ item, group }: Question): string {
  const passage = fillBlanks(group.passage, (itemIndex) =>
    group.items[itemIndex] === item ? BLANK_TEXT : `(${group.items[itemIndex]?.number})`,
  );
  const paragraph = passage.split('\n').find((line) => line.includes(BLANK_TEXT));
  return paragraph === undefined ? '' : findSentence(paragraph, paragraph.indexOf(BLANK_TEXT));
}

export function groupQuestionsBySection(questions: Question[]): [ExamSection, Question[]][] {
  const sections = [...new Set(questions.map((question) => question.section))];
  return sections.map((section) => [section, questions.filter((question) => question.section === section)]);
}

/** Returns the typed text, or the selected options by their text. An option without text shows its letter. */
export function formatAnswer(item: ExamItem, group: ExamGroup, answer: Answer | undefined): string {
  const options = getItemOptions(item, group);
  const optionTexts = getSelectedIndexes(answer).map(
    (index) => options[index]?.text || getOptionLetter(index),
  );
  return optionTexts.join(', ') || getTypedText(answer).trim();
}
