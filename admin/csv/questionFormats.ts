import type { QuizQuestion } from '@/domain/content/ebookIssue';
import { getOptionLetter } from '@/domain/exams/exam';
import type { PaperSource } from '@/domain/exams/paperSource';
import type { LocalizedText } from '@/domain/language';

import type { CsvColumn, CsvFormat } from './parseCsv';

export type GroupSource = PaperSource['sections'][number]['groups'][number];
export type ItemSource = GroupSource['items'][number];

const OPTION_LETTERS = Array.from({ length: 10 }, (_, index) => getOptionLetter(index));
const ANSWER_SEPARATOR_PATTERN = /[\s,;、/().]/g;
const EXAMPLE_OPTIONS = ['go', 'goes', 'going', 'gone'];

const QUESTION_COLUMNS: CsvColumn[] = [
  {
    name: 'stem',
    header: { 'zh-TW': '題目', en: 'Question' },
    aliases: ['題幹', 'stem'],
    isRequired: true,
    example: 'She ___ to school by bus.',
  },
  ...OPTION_LETTERS.map((letter, index) => ({
    name: letter,
    header: { 'zh-TW': letter, en: letter },
    aliases: [`選項 ${letter}`, `Option ${letter}`],
    example: EXAMPLE_OPTIONS[index] ?? '',
  })),
  {
    name: 'answer',
    header: { 'zh-TW': '答案', en: 'Answer' },
    aliases: ['正確答案', '正解'],
    isRequired: true,
    example: 'B',
  },
  {
    name: 'explanation',
    header: { 'zh-TW': '解析', en: 'Explanation' },
    aliases: ['詳解', '說明', 'feedback'],
    isRequired: true,
    example: '主詞是第三人稱單數。',
  },
];

type Choices = { options: string[]; answerIndexes: number[] } | { problem: LocalizedText };

function parseChoices(getCell: (columnName: string) => string): Choices {
  const cells = OPTION_LETTERS.map(getCell);
  const options = cells.filter((cell) => cell !== '');
  if (cells.slice(0, options.length).includes('')) {
    return { problem: { 'zh-TW': '中間有選項沒填。', en: 'An option is empty between two others.' } };
  }
  const answer = getCell('answer');
  const letters = answer.normalize('NFKC').toUpperCase().replace(ANSWER_SEPARATOR_PATTERN, '');
  const answerIndexes = [...new Set(letters)].map((letter) => OPTION_LETTERS.indexOf(letter)).sort();
  if (answerIndexes.length === 0 || answerIndexes.some((index) => index < 0 || index >= options.length)) {
    return {
      problem: {
        'zh-TW': `答案「${answer}」不是選項的字母。`,
        en: `The answer "${answer}" is not the letter of an option.`,
      },
    };
  }
  return { options, answerIndexes };
}

/** Returns true for "B", "(b)", "A、C" and "AC", and false for words, "a" and "I" among them. */
function namesOptions(answer: string): boolean {
  if (answer === 'a' || answer === 'I') return false;
  const parts = answer.normalize('NFKC').split(ANSWER_SEPARATOR_PATTERN);
  return parts.every((part) => /^([A-J]*|[a-j])$/.test(part));
}

function parseTypedAnswers(answer: string): { acceptedAnswers: string[] } | { problem: LocalizedText } {
  if (namesOptions(answer)) {
    return {
      problem: {
        'zh-TW': `答案「${answer}」是選項代號，但這一列沒有選項。選項欄的標題要用 A、B、C……`,
        en: `The answer "${answer}" names an option, but the row has none. Head the option columns A, B, C and so on.`,
      },
    };
  }
  return { acceptedAnswers: answer.split(/\s*[|｜\n]\s*/).filter((text) => text !== '') };
}

export const quizCsvFormat: CsvFormat<QuizQuestion> = {
  columns: QUESTION_COLUMNS,
  parseRow(getCell) {
    const choices = parseChoices(getCell);
    if ('problem' in choices) return choices;
    const [answerIndex, ...otherIndexes] = choices.answerIndexes;
    if (answerIndex === undefined || otherIndexes.length > 0) {
      return { problem: { 'zh-TW': '小測驗只能有一個答案。', en: 'A quiz question has one answer.' } };
    }
    return {
      item: {
        prompt: getCell('stem'),
        options: choices.options,
        answerIndex,
        feedback: getCell('explanation'),
      },
    };
  },
};

/** A row without options is a fill-in question, whose accepted answers are separated by "|". */
export const examItemCsvFormat: CsvFormat<ItemSource> = {
  columns: [
    ...QUESTION_COLUMNS,
    { name: 'points', header: { 'zh-TW': '配分', en: 'Points' }, aliases: ['分數'], example: '1' },
  ],
  parseRow(getCell) {
    const pointsText = getCell('points').normalize('NFKC') || '1';
    const points = Number(pointsText);
    if (!Number.isFinite(points)) {
      return {
        problem: {
          'zh-TW': `配分「${pointsText}」不是數字。`,
          en: `The points "${pointsText}" are not a number.`,
        },
      };
    }
    const fields = { stem: getCell('stem'), points, explanation: getCell('explanation') };
    if (OPTION_LETTERS.every((letter) => getCell(letter) === '')) {
      const result = parseTypedAnswers(getCell('answer'));
      if ('problem' in result) return result;
      return { item: { ...fields, type: 'fillIn', options: [], answerIndexes: [], ...result } };
    }

    const choices = parseChoices(getCell);
    if ('problem' in choices) return choices;
    const { answerIndexes } = choices;
    const options = choices.options.map((text) => ({ text, imageKey: null }));
    const type = answerIndexes.length > 1 ? 'multiple' : 'single';
    return { item: { ...fields, type, options, answerIndexes, acceptedAnswers: [] } };
  },
};

export function createGroup(items: ItemSource[]): GroupSource {
  return { passage: '', imageKey: null, audioKey: null, transcript: '', optionBank: [], items };
}

/** Makes each row a group of its own, as standalone questions are. */
export const examGroupCsvFormat: CsvFormat<GroupSource> = {
  columns: examItemCsvFormat.columns,
  parseRow(getCell) {
    const result = examItemCsvFormat.parseRow(getCell);
    return 'problem' in result ? result : { item: createGroup([result.item]) };
  },
};
