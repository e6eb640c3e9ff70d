import { listWordsWithExamples } from '../lessonText';
import type { IssueSource } from '../sourceSchemas';
import { formatMeaning, formatPhonetics, LEVEL_LABELS } from './labels';

const CARDS_PER_SHEET = 4;

/** Each row is one card that folds down its middle, so it prints on one side of the paper. */
export function Flashcards({ issue }: { issue: IssueSource }) {
  const words = issue.lessons.flatMap(listWordsWithExamples);
  const sheetCount = Math.ceil(words.length / CARDS_PER_SHEET);
  return Array.from({ length: sheetCount }, (_, sheetIndex) => (
    <section key={sheetIndex} className={`sheet ${issue.color}`}>
      <header>
        <h1>Moonread</h1>
        <p>
          {LEVEL_LABELS[issue.level].zh}單字卡・{issue.title.en}
        </p>
      </header>
      {words.slice(sheetIndex * CARDS_PER_SHEET, (sheetIndex + 1) * CARDS_PER_SHEET).map((word) => (
        <article key={word.term}>
          <div className="front">
            <img src={`/print-emoji/${word.picture}`} alt="" />
            <h2>{word.term}</h2>
            <p className="phonetics">{formatPhonetics(word)}</p>
          </div>
          <div className="back">
            <h3>{formatMeaning(word)}</h3>
            <p>{word.exampleEn}</p>
            <p className="translation">{word.exampleZh}</p>
          </div>
        </article>
      ))}
      <footer>
        <span>沿實線剪下，再沿虛線對摺。</span>
        <span>
          {sheetIndex + 1} / {sheetCount}
        </span>
      </footer>
    </section>
  ));
}
