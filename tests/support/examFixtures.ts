import type { Answers } from '@/domain/exams/answer';
import type { Attempt } from '@/domain/exams/attempt';
import { createAttempt, finishAttempt } from '@/domain/exams/attemptLifecycle';
import { type PaperSourceInput, paperSourceSchema } from '@/domain/exams/paperSource';
import { splitPaperSource } from '@/domain/exams/splitPaperSource';

type SectionInput = PaperSourceInput['sections'][number];

function createOptions(...texts: string[]) {
  return texts.map((text) => ({ text }));
}

function createListeningGroup(name: string, options: string[]): SectionInput['groups'][number] {
  return {
    audioKey: `content/examPapers/paper-1/${name}.m4a`,
    transcript: `W: This is the ${name} clip.`,
    items: [
      {
        type: 'single',
        points: 1,
        options: createOptions(...options),
        answerIndexes: [0],
        explanation: '聽力解析',
      },
    ],
  };
}

export const writingSection: SectionInput = {
  name: 'Writing',
  skill: 'writing',
  groups: [
    {
      items: [
        {
          type: 'translation',
          stem: '我每天搭公車上學。',
          points: 4,
          acceptedAnswers: ['I take the bus to school every day.', 'I go to school by bus every day.'],
          explanation: '翻譯解析',
        },
      ],
    },
    { items: [{ type: 'essay', stem: 'Write about your school.', points: 6, explanation: '作文解析' }] },
  ],
};

/** Seven objective items worth 12 points: q1 single, q2–q3 bank, q4 multiple, q5 fill-in, q6–q7 listening. */
export const paperSourceInput: PaperSourceInput = {
  exam: 'gsat',
  title: 'Mock Paper 1',
  isShort: true,
  timeLimitMin: 10,
  scale: 'gsat',
  sections: [
    {
      name: 'Vocabulary',
      instructions: 'Choose the best word.',
      skill: 'reading',
      groups: [
        {
          items: [
            {
              type: 'single',
              stem: 'Take an ______.',
              points: 2,
              options: createOptions('onion', 'umbrella', 'oven'),
              answerIndexes: [1],
              explanation: '下雨要帶雨傘。',
            },
          ],
        },
      ],
    },
    {
      name: 'Reading',
      skill: 'reading',
      groups: [
        {
          passage: 'Bees {{1}} honey. Cows {{2}} grass.',
          optionBank: createOptions('eat', 'make', 'drive'),
          items: [
            { type: 'single', points: 1, answerIndexes: [1], explanation: '蜜蜂製造蜂蜜。' },
            { type: 'single', points: 1, answerIndexes: [0], explanation: '牛吃草。' },
          ],
        },
        {
          items: [
            {
              type: 'multiple',
              stem: 'Which are fruits?',
              points: 4,
              options: createOptions('mango', 'rice', 'guava', 'tofu'),
              answerIndexes: [0, 2],
              explanation: '芒果和芭樂是水果。',
            },
            {
              type: 'fillIn',
              stem: 'It is six ______.',
              points: 2,
              acceptedAnswers: ["o'clock"],
              explanation: '整點的說法。',
            },
          ],
        },
      ],
    },
    {
      name: 'Listening',
      skill: 'listening',
      playLimit: 1,
      groups: [
        createListeningGroup('first', ['Yes.', 'No.', 'Maybe.']),
        createListeningGroup('second', ['', '', '']),
      ],
    },
  ],
};

export const correctAnswers: Answers = { q1: 1, q2: 1, q3: 0, q4: [0, 2], q5: "o'clock", q6: 0, q7: 0 };

export function buildPaper(overrides: Partial<PaperSourceInput> = {}, version = 'v1') {
  const source = paperSourceSchema.parse({ ...paperSourceInput, ...overrides });
  const { paper, content, answerKey } = splitPaperSource(source, 'paper-1', version);
  return { paper: { ...paper, id: 'paper-1', publishAt: 0, isPublished: true }, content, answerKey };
}

type PaperDocuments = ReturnType<typeof buildPaper>;

export function buildAttempt(
  { userId = 'user-1', startedAt = 0, sectionIndex = null, ...overrides }: Partial<Attempt> = {},
  { paper, content }: PaperDocuments = buildPaper(),
): Attempt {
  return {
    ...createAttempt({ id: 'attempt-1', userId, paper, content, sectionIndex, now: startedAt }),
    ...overrides,
  };
}

/** An attempt that was submitted one second after it started. */
export function buildFinishedAttempt(overrides: Partial<Attempt> = {}, documents = buildPaper()): Attempt {
  const attempt = buildAttempt(overrides, documents);
  return {
    ...finishAttempt(attempt, { ...documents, unsentAnswers: {}, now: attempt.startedAt + 1000 }),
    ...overrides,
  };
}
