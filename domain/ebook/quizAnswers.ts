import { z } from 'zod';

import type { QuizPage, ReaderPage } from './readerPages';

/** The chosen option index, by page id and then by question index. */
export const quizAnswersSchema = z.record(z.string(), z.record(z.string(), z.number().int()));
export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

export function getChosenIndex(answers: QuizAnswers, page: QuizPage, questionIndex: number): number | null {
  return answers[page.id]?.[questionIndex] ?? null;
}

/** Counts the questions of the quizzes among `pages`. */
export function scoreQuizzes(pages: ReaderPage[], answers: QuizAnswers) {
  const results = pages
    .filter((page) => page.type === 'quiz')
    .flatMap((page) =>
      page.questions.map(({ answerIndex }, questionIndex) => ({
        answerIndex,
        chosenIndex: getChosenIndex(answers, page, questionIndex),
      })),
    );
  return {
    questionCount: results.length,
    answeredCount: results.filter(({ chosenIndex }) => chosenIndex !== null).length,
    correctCount: results.filter(({ answerIndex, chosenIndex }) => chosenIndex === answerIndex).length,
  };
}
