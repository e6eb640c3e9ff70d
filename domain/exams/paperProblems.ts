import type { ContentProblem, FieldPath } from '@/domain/publishing/contentProblem';
import { normalizeTypedAnswer } from '@/domain/typedAnswer';

import { isChoiceType, MAX_ITEM_COUNT } from './exam';
import type { ExamGroup, ExamItem, ItemKey } from './paper';
import { getBlankIndexes } from './passage';

const MIN_OPTION_COUNT = 3;

type ItemSource = Omit<ExamItem, 'id' | 'number'> & ItemKey;
type GroupSource = Omit<ExamGroup, 'id' | 'items'> & { transcript: string; items: ItemSource[] };

function createProblem(path: FieldPath, zh: string, en: string): ContentProblem {
  return { path, message: { 'zh-TW': zh, en } };
}

function findChoiceProblems(item: ItemSource, group: GroupSource): ContentProblem[] {
  const options = item.options.length > 0 ? item.options : group.optionBank;
  const problems: ContentProblem[] = [];
  if (options.length < MIN_OPTION_COUNT) {
    problems.push(
      createProblem(
        ['options'],
        `至少要有 ${MIN_OPTION_COUNT} 個選項。`,
        `Add at least ${MIN_OPTION_COUNT} options.`,
      ),
    );
  }
  if (group.audioKey === null && options.some(({ text, imageKey }) => text === '' && imageKey === null)) {
    problems.push(
      createProblem(
        ['options'],
        '沒有音檔時，每個選項都要有文字或圖片。',
        'Without audio, every option needs text or a picture.',
      ),
    );
  }
  if (item.answerIndexes.length === 0) {
    problems.push(createProblem(['answerIndexes'], '請指定正確答案。', 'Mark the right answer.'));
  }
  if (item.type === 'single' && item.answerIndexes.length > 1) {
    problems.push(
      createProblem(['answerIndexes'], '單選題只能有一個正確答案。', 'A single choice has one right answer.'),
    );
  }
  if (item.answerIndexes.some((answerIndex) => answerIndex >= options.length)) {
    problems.push(
      createProblem(
        ['answerIndexes'],
        '正確答案不在選項之中。',
        'The right answer is not among the options.',
      ),
    );
  }
  return problems;
}

function findTypedProblems(item: ItemSource): ContentProblem[] {
  const hasAnswer = item.acceptedAnswers.some((answer) => normalizeTypedAnswer(answer) !== '');
  if (item.type === 'essay' || hasAnswer) return [];
  return [
    createProblem(['acceptedAnswers'], '請至少填寫一個參考答案。', 'Add at least one accepted answer.'),
  ];
}

function findItemProblems(item: ItemSource, itemIndex: number, group: GroupSource): ContentProblem[] {
  const problems = isChoiceType(item.type) ? findChoiceProblems(item, group) : findTypedProblems(item);
  const hasBlank = getBlankIndexes(group.passage).includes(itemIndex);
  if (item.stem === '' && !hasBlank && group.audioKey === null) {
    const blank = `{{${itemIndex + 1}}}`;
    problems.push(
      createProblem(
        ['stem'],
        `請填寫題目，或在文章中加入空格 ${blank}。`,
        `Enter the question, or add the blank ${blank} to the passage.`,
      ),
    );
  }
  return problems.map(({ path, message }) => ({ path: ['items', itemIndex, ...path], message }));
}

export function findGroupProblems(group: GroupSource): ContentProblem[] {
  const problems = group.items.flatMap((item, itemIndex) => findItemProblems(item, itemIndex, group));
  for (const blankIndex of getBlankIndexes(group.passage)) {
    if (group.items[blankIndex] !== undefined) continue;
    const blank = `{{${blankIndex + 1}}}`;
    problems.push(
      createProblem(['passage'], `空格 ${blank} 沒有對應的題目。`, `The blank ${blank} has no question.`),
    );
  }
  if (group.audioKey !== null && group.transcript === '') {
    problems.push(createProblem(['transcript'], '聽力題需要逐字稿。', 'Audio needs a transcript.'));
  }
  return problems;
}

export function findSectionProblems(sections: { name: string; groups: GroupSource[] }[]): ContentProblem[] {
  const names = sections.map((section) => section.name);
  const problems = names.flatMap((name, index) =>
    names.indexOf(name) < index
      ? [createProblem([index, 'name'], '大題名稱不能重複。', 'Another section has this name.')]
      : [],
  );
  const items = sections.flatMap((section) => section.groups.flatMap((group) => group.items));
  if (items.length > MAX_ITEM_COUNT) {
    problems.push(
      createProblem(
        [],
        `一份試卷最多 ${MAX_ITEM_COUNT} 題。`,
        `A paper has at most ${MAX_ITEM_COUNT} questions.`,
      ),
    );
  }
  return problems;
}
