import { groupQuestionsBySection, type Question } from '@/domain/exams/question';

import { GRID_ROW_HEIGHT } from './QuestionGrid';

export const SECTION_TITLE_HEIGHT = 36;

export interface NavigatorRow {
  /** The section's name on its first row, and null on the others. */
  title: string | null;
  questions: Question[];
  offset: number;
  height: number;
}

/** Splits each section's questions into rows of `columnCount`, with the position of each row in the list. */
export function listNavigatorRows(questions: Question[], columnCount: number): NavigatorRow[] {
  const rows: NavigatorRow[] = [];
  let offset = 0;
  for (const [section, sectionQuestions] of groupQuestionsBySection(questions)) {
    for (let index = 0; index < sectionQuestions.length; index += columnCount) {
      const title = index === 0 ? section.name : null;
      const height = GRID_ROW_HEIGHT + (title === null ? 0 : SECTION_TITLE_HEIGHT);
      rows.push({ title, questions: sectionQuestions.slice(index, index + columnCount), offset, height });
      offset += height;
    }
  }
  return rows;
}
