import type { Assessment, WordAssessment } from '@/domain/speaking/assessment';
import type { LearnerTurn, SpeakingSession } from '@/domain/speaking/session';
import type { Scenario, ScenarioStep, SentenceSet, Topic } from '@/domain/speaking/speakingPrompts';
import type { WritingError } from '@/domain/writing/writingError';

const PUBLISHED = { isPublished: true, publishAt: 0 };

export const SENTENCE = 'I would like a cup of green tea, please.';

export const ebookIssue = {
  ...PUBLISHED,
  id: 'issue-1',
  level: 'intermediate',
  month: '2020-01',
  wordList: [
    {
      word: 'used to + V',
      zh: '以前常',
      kk: 'just tu',
      partOfSpeech: 'phrase',
      audioKey: null,
      example: null,
    },
    { word: 'think', zh: '想', kk: 'θɪŋk', partOfSpeech: 'verb', audioKey: null, example: null },
    { word: 'market', zh: '市場', kk: 'ˈmɑrkɪt', partOfSpeech: 'noun', audioKey: null, example: null },
  ],
};

export const sentenceSet: SentenceSet = {
  ...PUBLISHED,
  id: 'sentences-1',
  kind: 'sentenceSet',
  level: 'intermediate',
  title: 'Drinks',
  titleZh: '飲料',
  sentences: [{ en: SENTENCE, zh: '請給我一杯綠茶。', audioKey: null }],
};

/** Returns steps in one line, each with the replies SENTENCE and another, and then an ending. */
export function createSteps(replyCount: number): ScenarioStep[] {
  const replies = [SENTENCE, 'No, thank you very much.'].map((text) => ({ text, nextStep: '' }));
  return Array.from({ length: replyCount + 1 }, (_, index) => ({
    name: `step-${index}`,
    line: `Line ${index}.`,
    lineZh: `第 ${index} 句。`,
    hint: '點餐用 I would like。',
    replies: index < replyCount ? replies : [],
  }));
}

export const scenario: Scenario = {
  ...PUBLISHED,
  id: 'scenario-1',
  kind: 'scenario',
  level: 'intermediate',
  title: 'Ordering Tea',
  titleZh: '點茶',
  picture: 'bubble-tea',
  character: 'Amy, the clerk',
  goal: 'Order a drink.',
  goalZh: '點一杯飲料',
  steps: createSteps(2),
};

export const topic: Topic = {
  ...PUBLISHED,
  id: 'topic-1',
  kind: 'topic',
  title: 'Sports',
  titleZh: '運動',
  picture: 'soccer-ball',
  opening: 'Which sports do you play?',
  tutorAnswer: 'I like baseball.',
  questions: ['How often do you exercise?', 'Which athlete do you admire?', 'Do you like teams?'],
  reactions: [{ keywords: ['basketball'], reply: 'Basketball is fast. Do you shoot well?' }],
};

export const speakingDocuments = {
  'ebookIssues/issue-1': ebookIssue,
  'tutorPrompts/sentences-1': sentenceSet,
  'tutorPrompts/scenario-1': scenario,
  'tutorPrompts/topic-1': topic,
};

/** Returns an assessment of `text` in which "think" was said as "sink" and every other word correctly. */
export function createAssessment(text: string, score: number): Assessment {
  const correctPhone = { stress: null, score: 95, status: 'correct', heardPhone: null } as const;
  const words = text.split(' ').map((wordText): WordAssessment => {
    const word = { text: wordText, startMs: 0, endMs: 300 };
    if (wordText !== 'think') return { ...word, score: 95, status: 'correct', phones: [] };
    const phones: WordAssessment['phones'] = [
      { phone: 'TH', stress: null, score: 20, status: 'substituted', heardPhone: 'S' },
      { ...correctPhone, phone: 'IH', stress: 1 },
      { ...correctPhone, phone: 'NG' },
      { ...correctPhone, phone: 'K' },
    ];
    return { ...word, score: 40, status: 'mispronounced', phones };
  });
  return { score, accuracy: score, fluency: 88, completeness: 100, words };
}

export function createLearnerTurn(text: string, overrides: Partial<LearnerTurn> = {}): LearnerTurn {
  const score = overrides.score ?? 82;
  const assessment = createAssessment(text, score);
  return {
    role: 'user',
    id: 'turn-1',
    text,
    zh: null,
    audioKey: 'recordings/a/b.wav',
    score,
    assessment,
    errors: [],
    ...overrides,
  };
}

export function createSpeakingSession(overrides: Partial<SpeakingSession> = {}): SpeakingSession {
  return {
    id: 'session-1',
    userId: 'owner',
    mode: 'word',
    sourceId: ebookIssue.id,
    title: 'think',
    turns: [createLearnerTurn('think', { score: 55 })],
    stepName: null,
    isFinished: true,
    overallScore: 55,
    durationSec: 2,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** The error in a sentence that begins "Yesterday I go". */
export const tenseError: WritingError = {
  span: { start: 12, end: 14 },
  original: 'go',
  fix: 'went',
  ruleId: 'pastTimeCue',
  category: 'tense',
  reason: { 'zh-TW': '「Yesterday」指過去的時間，動詞要用過去式。', en: '“Yesterday” needs the past tense.' },
};
