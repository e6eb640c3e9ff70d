import { playerDictionary } from '@/constants/i18n/player';
import { segmentText } from '@/domain/glossary/segmentText';

import { createArticle } from '../lessonText';
import { indexGlossary, listExplainedPhrases } from '../selectGlossary';
import type { LessonSource } from '../sourceSchemas';
import { formatMeaning, formatNote, formatPhonetics } from './labels';

const EXPLANATION_LABELS = playerDictionary['zh-TW'].explanationTypes;

/** An article longer than this is set in smaller type, to fit its page. */
const LONG_ARTICLE_CHARACTER_COUNT = 1050;

interface LessonPageProps {
  lesson: LessonSource;
  lessonNumber: number;
}

function HighlightedText({ text, lesson }: { text: string; lesson: LessonSource }) {
  const keyTerms = [...lesson.words, ...listExplainedPhrases(lesson)];
  return segmentText(text, indexGlossary(keyTerms)).map((segment) =>
    keyTerms.some(({ term }) => term === segment.entry?.term) ? (
      <b key={segment.startIndex}>{segment.text}</b>
    ) : (
      segment.text
    ),
  );
}

export function ReadingPage({ lesson, lessonNumber, imageUrl }: LessonPageProps & { imageUrl: string }) {
  const paragraphs = createArticle(lesson).map(({ en }) => en);
  const isLong = paragraphs.join('').length > LONG_ARTICLE_CHARACTER_COUNT;
  return (
    <section className={`page ${lesson.color}`}>
      <header className="opener">
        <div>
          <small>Lesson {lessonNumber}</small>
          <h1>{lesson.title.en}</h1>
          <p>{lesson.title.zh}</p>
        </div>
        <img src={imageUrl} alt="" />
      </header>
      <div className="reading">
        <article lang="en" style={isLong ? { fontSize: '12pt' } : undefined}>
          {paragraphs.map((en) => (
            <p key={en}>
              <HighlightedText text={en} lesson={lesson} />
            </p>
          ))}
        </article>
        <aside>
          <h2>Key Words</h2>
          {lesson.words.map((word) => (
            <p key={word.term}>
              <b>{word.term}</b> <span className="phonetics">{formatPhonetics(word)}</span>
              <br />
              {formatMeaning(word)}
            </p>
          ))}
        </aside>
      </div>
    </section>
  );
}

export function StudyPage({ lesson, lessonNumber }: LessonPageProps) {
  return (
    <section className={`page ${lesson.color}`}>
      <small>
        Lesson {lessonNumber}・{lesson.title.en}
      </small>
      <h2>Language Notes 老師講解</h2>
      <div className="notes">
        {lesson.explanations.map(({ type, term, zh, note, exampleEn, exampleZh }) => (
          <div key={term}>
            <small>{EXPLANATION_LABELS[type]}</small>
            <h3>{term}</h3>
            <p>{formatNote(zh, note)}</p>
            <blockquote>
              {exampleEn}
              <br />
              {exampleZh}
            </blockquote>
          </div>
        ))}
      </div>
      <h2>Quick Check 小測驗</h2>
      <ol className="quiz">
        {lesson.quizzes.map(({ question, options }) => (
          <li key={question}>
            {question}
            <ol>
              {options.map((option) => (
                <li key={option}>{option}</li>
              ))}
            </ol>
          </li>
        ))}
      </ol>
      <h2>Translation 課文翻譯</h2>
      <div className="translation">
        {createArticle(lesson).map(({ zh }) => (
          <p key={zh}>{zh}</p>
        ))}
      </div>
    </section>
  );
}
