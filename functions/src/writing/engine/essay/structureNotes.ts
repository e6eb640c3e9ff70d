import { greatest, groups, mean } from 'd3-array';

import type { LocalizedText } from '@/domain/language';
import type { StructureNote } from '@/domain/writing/essayGrade';

import type { Sentence } from '../text/analyzeText';
import { capitalize } from '../text/letterCase';
import { hasTag, joinTokens } from '../text/tokenQueries';
import { countSentenceWords, type AnalyzedEssay } from './analyzeEssay';
import { findConnectives } from './connectives';

const MAX_SUGGESTION_COUNT = 4;
const MAX_STRENGTH_COUNT = 2;
const LONG_SENTENCE_WORD_COUNT = 40;
const SHORT_AVERAGE_WORD_COUNT = 10;
const QUOTED_TOKEN_COUNT = 6;

type NoteWriter = (essay: AnalyzedEssay) => StructureNote | null;

const createSuggestion = (text: LocalizedText): StructureNote => ({ kind: 'suggestion', text });
const createStrength = (text: LocalizedText): StructureNote => ({ kind: 'strength', text });

function quoteOpening({ tokens }: Sentence): string {
  const first = tokens[0];
  const last = tokens
    .slice(0, QUOTED_TOKEN_COUNT)
    .findLast((token) => token.kind === 'word' && !token.next?.isClitic);
  return first && last ? `${capitalize(joinTokens(first, last))}…` : '';
}

function isNarrative({ sentences }: AnalyzedEssay): boolean {
  const predicates = sentences.flatMap((sentence) => sentence.predicates);
  return predicates.filter(({ tense }) => tense === 'past').length > predicates.length / 2;
}

const describeParagraphs: NoteWriter = ({ paragraphs, sentences }) => {
  const count = paragraphs.length;
  if (count === 1) {
    return createSuggestion({
      'zh-TW': `全文 ${sentences.length} 句都在同一段。請分成開頭、主體和結尾，每段只談一個重點。`,
      en: `Your essay is a single paragraph. Split it into an opening, a body and an ending, with one idea in each.`,
    });
  }
  const singleCount = paragraphs.filter(({ length }) => length === 1).length;
  if (singleCount >= 4 && singleCount > count / 2) {
    return createSuggestion({
      'zh-TW': `${count} 段之中有 ${singleCount} 段只有一句話。請把談同一件事的句子併成一段。`,
      en: `${singleCount} of your ${count} paragraphs have only one sentence. Group the sentences that share an idea.`,
    });
  }
  return createStrength({
    'zh-TW': `全文分成 ${count} 段，讀者容易掌握文章的層次。`,
    en: `Your ${count} paragraphs give the essay a shape that is easy to follow.`,
  });
};

const describeConnectives: NoteWriter = (essay) => {
  const phrases = [...new Set(findConnectives(essay.sentences).map(({ phrase }) => phrase))];
  if (phrases.length >= 3) {
    const examples = phrases.slice(0, 3);
    return createStrength({
      'zh-TW': `你用了「${examples.join('」、「')}」等轉承語，句子之間的關係很清楚。`,
      en: `Linking words such as “${examples.join('”, “')}” show how your ideas connect.`,
    });
  }
  const ideas = (
    isNarrative(essay)
      ? ['at first', 'after that', 'eventually', 'meanwhile']
      : ['however', 'in addition', 'as a result', 'in fact']
  )
    .filter((phrase) => !phrases.includes(phrase))
    .slice(0, 2);
  const hasPhrases = phrases.length > 0;
  return createSuggestion({
    'zh-TW': `${hasPhrases ? `轉承語只用了「${phrases.join('」、「')}」` : '文中沒有轉承語'}。試著加入「${ideas.join('」或「')}」來連接句子。`,
    en: `${hasPhrases ? `You link sentences only with “${phrases.join('” and “')}”` : 'Your sentences have no linking words'}. Try “${ideas.join('” or “')}”.`,
  });
};

const describeLongSentence: NoteWriter = ({ sentences }) => {
  const longest = greatest(sentences, countSentenceWords);
  if (!longest || countSentenceWords(longest) <= LONG_SENTENCE_WORD_COUNT) return null;
  const [opening, wordCount] = [quoteOpening(longest), countSentenceWords(longest)];
  return createSuggestion({
    'zh-TW': `「${opening}」這一句長達 ${wordCount} 個字。拆成兩、三句會比較好讀。`,
    en: `The sentence “${opening}” runs to ${wordCount} words. Split it into two or three.`,
  });
};

const describeSentenceVariety: NoteWriter = ({ sentences }) => {
  const averageLength = Math.round(mean(sentences, countSentenceWords) ?? 0);
  const complexSentences = sentences.filter(({ predicates }) =>
    predicates.some(({ subordinator }) => subordinator),
  );
  if (averageLength < SHORT_AVERAGE_WORD_COUNT && complexSentences.length < sentences.length / 3) {
    return createSuggestion({
      'zh-TW': `句子平均只有 ${averageLength} 個字。試著用 because、when 或 which 把相關的短句合併。`,
      en: `Your sentences average ${averageLength} words. Join related ones with “because”, “when” or “which”.`,
    });
  }
  const example = complexSentences.find(
    (sentence) => countSentenceWords(sentence) <= LONG_SENTENCE_WORD_COUNT,
  );
  if (!example || complexSentences.length < 3) return null;
  return createStrength({
    'zh-TW': `有 ${complexSentences.length} 句用了從屬子句，例如「${quoteOpening(example)}」，句型有變化。`,
    en: `${complexSentences.length} sentences have a subordinate clause, such as “${quoteOpening(example)}”, which adds variety.`,
  });
};

const describeRepeatedOpening: NoteWriter = ({ sentences }) => {
  const [word, repeats] =
    greatest(
      groups(sentences, ({ words }) => words[0]),
      ([, { length }]) => length,
    ) ?? [];
  if (!word || !repeats || repeats.length < 4 || repeats.length < sentences.length * 0.35) return null;
  return createSuggestion({
    'zh-TW': `${sentences.length} 句之中有 ${repeats.length} 句以「${capitalize(word)}」開頭。可以改用時間、地點或原因起句。`,
    en: `${repeats.length} of your ${sentences.length} sentences begin with “${capitalize(word)}”. Open some with a time, a place or a reason.`,
  });
};

const describeOverusedWord: NoteWriter = ({ words }) => {
  const modifiers = words.filter(
    (token) => hasTag(token, 'ADJ') || /^(very|really|thing|things)$/.test(token.word),
  );
  const [word, uses] =
    greatest(
      groups(modifiers, ({ lemma }) => lemma),
      ([, { length }]) => length,
    ) ?? [];
  if (!uses || uses.length < 5 || uses.length < words.length * 0.02) return null;
  return createSuggestion({
    'zh-TW': `「${word}」出現了 ${uses.length} 次。把其中幾處換成更具體的說法。`,
    en: `“${word}” appears ${uses.length} times. Replace a few with something more specific.`,
  });
};

const describeExamples: NoteWriter = (essay) => {
  const hasExample = findConnectives(essay.sentences).some(({ kind }) => kind === 'example');
  const hasAnecdote =
    essay.sentences.filter(({ predicates }) => predicates.some(({ tense }) => tense === 'past')).length >= 2;
  if (hasExample || hasAnecdote) return null;
  return createSuggestion({
    'zh-TW': '文中沒有看到舉例的句子。挑一個理由，用「For example」補上親身經驗或事實。',
    en: 'No sentence introduces an example. Pick one reason and support it with “For example” and something you have seen.',
  });
};

const describeEnding: NoteWriter = (essay) => {
  const { paragraphs, sentences } = essay;
  const ending = paragraphs.length > 1 ? (paragraphs.at(-1) ?? []) : sentences.slice(-2);
  const signal = findConnectives(ending).find(({ kind }) => kind === 'conclusion');
  if (signal) {
    return createStrength({
      'zh-TW': `結尾用「${signal.phrase}」收束全文，很清楚。`,
      en: `“${capitalize(signal.phrase)}” marks your conclusion clearly.`,
    });
  }
  const lastSentence = sentences.at(-1);
  const reflects = ending.some(({ tokens }) =>
    tokens.some(({ lemma }) =>
      /^(learn|teach|realize|hope|believe|think|forget|remember|therefore|why|should|will)$/.test(lemma),
    ),
  );
  if (!lastSentence || reflects) return null;
  return createSuggestion({
    'zh-TW': `文章停在「${quoteOpening(lastSentence)}」。如果這句還不是結論，請再加一句總結你的看法或收穫。`,
    en: `The essay stops at “${quoteOpening(lastSentence)}”. If that is not yet your conclusion, add a sentence with your view or what you learned.`,
  });
};

/** In order of importance. */
const NOTE_WRITERS = [
  describeParagraphs,
  describeLongSentence,
  describeConnectives,
  describeRepeatedOpening,
  describeSentenceVariety,
  describeEnding,
  describeExamples,
  describeOverusedWord,
];

/** Strengths first, then suggestions. A capped essay gets no praise. */
export function writeStructureNotes(essay: AnalyzedEssay, isCapped: boolean): StructureNote[] {
  const notes = NOTE_WRITERS.flatMap((writeNote) => writeNote(essay) ?? []);
  return [
    ...notes.filter(({ kind }) => kind === 'strength').slice(0, isCapped ? 0 : MAX_STRENGTH_COUNT),
    ...notes.filter(({ kind }) => kind === 'suggestion').slice(0, MAX_SUGGESTION_COUNT),
  ];
}
