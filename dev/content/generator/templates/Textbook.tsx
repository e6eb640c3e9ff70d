import { Fragment } from 'react';

import { getOptionLetter } from '@/domain/exams/exam';

import { COVER_FILE_NAME, THUMBNAIL_FILE_NAME } from '../paths';
import type { IssueSource, LessonSource } from '../sourceSchemas';
import { LEVEL_LABELS } from './labels';
import { ReadingPage, StudyPage } from './TextbookLesson';

const FIRST_LESSON_PAGE_NUMBER = 3;
const PAGES_PER_LESSON = 2;

function getThumbnailUrl(issue: IssueSource, lesson: LessonSource): string {
  return `/print-image/issues/${issue.id}/${lesson.id}/${THUMBNAIL_FILE_NAME}`;
}

function ContentsPage({ issue }: { issue: IssueSource }) {
  return (
    <section className={`page ${issue.color}`}>
      <small>月讀英語・{LEVEL_LABELS[issue.level].zh}</small>
      <h1>In This Issue 本期內容</h1>
      {issue.lessons.map((lesson, index) => (
        <div key={lesson.id} className={`contents-row ${lesson.color}`}>
          <img src={getThumbnailUrl(issue, lesson)} alt="" />
          <div>
            <small>Lesson {index + 1}</small>
            <h3>{lesson.title.en}</h3>
            <p>{lesson.title.zh}</p>
          </div>
          <h3>{FIRST_LESSON_PAGE_NUMBER + index * PAGES_PER_LESSON}</h3>
        </div>
      ))}
      <h2>How to Study 學習步驟</h2>
      <ol className="study-steps">
        <li>先不看字幕看一次影片，抓住大意。</li>
        <li>閱讀課文與講解，留意標色的單字和片語。</li>
        <li>逐句跟讀，再用小測驗檢查自己。</li>
      </ol>
    </section>
  );
}

function AnswerPage({ issue }: { issue: IssueSource }) {
  return (
    <section className={`page ${issue.color}`}>
      <small>Quick Check</small>
      <h1>Answers 解答與解析</h1>
      {issue.lessons.map((lesson) => (
        <div key={lesson.id} className={lesson.color}>
          <h2>{lesson.title.en}</h2>
          <ol className="quiz">
            {lesson.quizzes.map(({ question, answerIndex, feedback }) => (
              <li key={question}>
                <b>({getOptionLetter(answerIndex)})</b> {feedback}
              </li>
            ))}
          </ol>
        </div>
      ))}
      <footer>Illustrations: Fluent Emoji © Microsoft, MIT License.</footer>
    </section>
  );
}

export function Textbook({ issue }: { issue: IssueSource }) {
  return (
    <>
      <img className="cover-page" src={`/print-image/issues/${issue.id}/${COVER_FILE_NAME}`} alt="" />
      <ContentsPage issue={issue} />
      {issue.lessons.map((lesson, index) => (
        <Fragment key={lesson.id}>
          <ReadingPage lesson={lesson} lessonNumber={index + 1} imageUrl={getThumbnailUrl(issue, lesson)} />
          <StudyPage lesson={lesson} lessonNumber={index + 1} />
        </Fragment>
      ))}
      <AnswerPage issue={issue} />
    </>
  );
}
