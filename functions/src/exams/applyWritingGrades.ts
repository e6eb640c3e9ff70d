import { getErrorCode } from '@/domain/AppError';
import { getTypedText } from '@/domain/exams/answer';
import type { Attempt } from '@/domain/exams/attempt';
import type { ExamContent } from '@/domain/exams/paper';
import { listQuestions, type Question } from '@/domain/exams/question';
import { totalScore } from '@/domain/exams/scoreAttempt';
import { getWritingPoints, type WritingGrade } from '@/domain/exams/writingGrade';

import type { WritingEngine } from '../writing/engine/loadWritingEngine';

function gradeItem(
  engine: WritingEngine,
  { item }: Question,
  references: string[],
  text: string,
): WritingGrade {
  try {
    if (item.type === 'translation') {
      return {
        type: 'translation',
        ...engine.gradeTranslation({ sourceZh: item.stem, references, userEn: text }),
      };
    }
    // A prompt alone has too few words to recognize its topic, so only a model answer enables that check.
    const prompt = references.length > 0 ? item.stem : '';
    const { band, feedback } = engine.gradeEssay({ text, prompt, topicKeywords: references });
    return { type: 'essay', band, feedback };
  } catch (error) {
    if (getErrorCode(error) === 'invalidInput') return { type: 'refused' };
    throw error;
  }
}

/** Grades each ungraded writing item of a finished attempt, and totals the score again. */
export function applyWritingGrades(attempt: Attempt, content: ExamContent, engine: WritingEngine): Attempt {
  const questions = listQuestions(content, attempt.sectionIndex);
  const itemPoints = { ...attempt.itemPoints };
  const writingGrades = { ...attempt.writingGrades };

  for (const question of questions.filter(({ item }) => itemPoints[item.id] === null)) {
    const { id, points } = question.item;
    const text = getTypedText(attempt.answers[id]);
    const grade = gradeItem(engine, question, attempt.answerKey?.items[id]?.acceptedAnswers ?? [], text);
    writingGrades[id] = grade;
    itemPoints[id] = getWritingPoints(grade, text, points);
  }
  const scale = attempt.sectionIndex === null ? content.scale : null;
  return { ...attempt, ...totalScore(questions, itemPoints, scale), writingGrades };
}
