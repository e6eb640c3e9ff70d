import { commonDictionary } from '@/constants/i18n/common';
import { ebookDictionary } from '@/constants/i18n/ebook';
import type { QuizQuestion } from '@/domain/content/ebookIssue';
import { getChosenIndex, scoreQuizzes } from '@/domain/ebook/quizAnswers';
import type { QuizPage } from '@/domain/ebook/readerPages';
import { getOptionLetter } from '@/domain/exams/exam';

import { renderFolio } from './elements';
import { renderIcon } from '@/components/pageFrame/renderGraphics';
import { markup, type Markup, sendOnPress } from '@/components/pageFrame/markup';
import type { PageContext } from './PageContext';

const RESULT_ICONS = { correct: 'check', incorrect: 'cross' } as const;

function renderQuestion(
  { prompt, options, answerIndex, feedback }: QuizQuestion,
  position: { pageIndex: number; questionIndex: number },
  chosenIndex: number | null,
  { language }: PageContext,
): Markup {
  const resultLabels = commonDictionary[language];
  const isAnswered = chosenIndex !== null;
  const getResult = (optionIndex: number | null) => (optionIndex === answerIndex ? 'correct' : 'incorrect');

  function renderOption(text: string, optionIndex: number): Markup {
    const isMarked = isAnswered && [answerIndex, chosenIndex].includes(optionIndex);
    const result = isMarked && getResult(optionIndex);
    const press = sendOnPress({ type: 'answerQuestion', ...position, optionIndex });
    return markup`
      <button class="option ${result}" ${isAnswered ? 'disabled' : press}>
        <b>${getOptionLetter(optionIndex)}</b>
        <span lang="en">${text}</span>
        ${result && markup`<i role="img" aria-label="${resultLabels[result]}">${renderIcon(RESULT_ICONS[result])}</i>`}
      </button>`;
  }

  const result = getResult(chosenIndex);
  const verdict =
    result === 'correct'
      ? resultLabels.correct
      : ebookDictionary[language].answerIs(getOptionLetter(answerIndex));
  const feedbackBox = markup`
    <div id="feedback-${position.pageIndex}-${position.questionIndex}" class="feedback ${result}" tabindex="-1">
      <b>${verdict}</b>
      <p lang="zh-TW">${feedback}</p>
    </div>`;

  return markup`
    <div class="question">
      <h2><b>${position.questionIndex + 1}</b><span lang="en">${prompt}</span></h2>
      ${options.map(renderOption)}
      ${isAnswered && feedbackBox}
    </div>`;
}

export function renderQuiz(page: QuizPage, pageIndex: number, context: PageContext): Markup {
  const { answers, language } = context;
  const strings = ebookDictionary[language];
  const { correctCount, answeredCount, questionCount } = scoreQuizzes([page], answers);
  const questions = page.questions.map((question, questionIndex) =>
    renderQuestion(
      question,
      { pageIndex, questionIndex },
      getChosenIndex(answers, page, questionIndex),
      context,
    ),
  );
  const score = markup`
    <div class="score">
      <b>${strings.quizScore(correctCount, questionCount)}</b>
      <button class="button tinted" ${sendOnPress({ type: 'resetQuiz', pageIndex })}>${strings.resetQuiz}</button>
    </div>`;

  return markup`
    <div class="column">
      <header class="heading">
        <p class="eyebrow" lang="en">${page.title}</p>
        <h1>${strings.quiz}</h1>
      </header>
      ${questions}
      ${answeredCount === questionCount && score}
      ${renderFolio(pageIndex, context)}
    </div>`;
}
