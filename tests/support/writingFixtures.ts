import type { Essay, EssayDraft } from '@/domain/writing/essay';
import type { TranslationAttempt } from '@/domain/writing/translationAttempt';
import type { WritingError } from '@/domain/writing/writingError';
import type { EssayPrompt, TranslationPrompt } from '@/domain/writing/writingPrompts';

const publication = { publishAt: 0, isPublished: true, level: 'intermediate' } as const;

export const translationPrompt: TranslationPrompt = {
  ...publication,
  id: 'market',
  kind: 'translation',
  sourceZh: '我們昨天去了夜市。',
  focus: 'tense',
  hint: '要用過去式。',
};

export const essayPrompt: EssayPrompt = {
  ...publication,
  id: 'trip',
  kind: 'essay',
  title: 'A Trip I Remember',
  titleZh: '難忘的旅行',
  isGsatStyle: true,
  prompt: 'Write about a trip you took.',
  promptZh: '寫一次你的旅行。',
  topicKeywords: ['trip', 'travel', 'beach', 'train', 'family'],
};

/** 200 words with one deliberate error: "visit" in the first sentence. */
export const ESSAY_WITH_TENSE_ERROR = `Two summers ago, my cousins and I visit our grandmother on Green Island. The ferry left early in the morning, and the sea was so rough that none of us could eat breakfast. When we finally reached the harbor, she was waiting for us with a very big smile and a bag of cold fruit.

On the first afternoon, we rented bicycles and followed the coast road around the island. We stopped at a white lighthouse, took many photos, and watched the waves until sunset. The next day, a local guide taught us how to snorkel. I was nervous at first, but I soon forgot my fear because hundreds of bright fish were swimming beside me. In the evening, we sat in the hot spring and counted the stars while my grandmother told stories about her childhood.

That trip changed the way I think about holidays. I used to believe that a good vacation needed expensive hotels and long shopping lists. Now I understand that the people around me matter much more than the place. Next year, I hope to return with my parents, so that they can enjoy the same quiet mornings and the same warm welcome from her.`;

export function createDraft(overrides: Partial<EssayDraft> = {}): EssayDraft {
  return {
    promptId: null,
    title: 'Green Island',
    prompt: '',
    text: ESSAY_WITH_TENSE_ERROR,
    previousEssayId: null,
    ...overrides,
  };
}

export function createError(text: string, original: string, fix: string): WritingError {
  const start = text.indexOf(original);
  const reason = { 'zh-TW': `請改用 ${fix}。`, en: `The past needs "${fix}".` };
  return {
    span: { start, end: start + original.length },
    original,
    fix,
    ruleId: 'tense',
    category: 'tense',
    reason,
  };
}

export function createEssay(overrides: Partial<Essay> = {}): Essay {
  const serverFields = { band: null, feedback: null, gradingDeadlineAt: null, quotaDate: null };
  return {
    ...createDraft(),
    ...serverFields,
    id: 'essay',
    status: 'draft',
    wordCount: 200,
    updatedAt: 1,
    ...overrides,
  };
}

export function createGradedEssay(overrides: Partial<Essay> = {}): Essay {
  const errors = [
    createError(ESSAY_WITH_TENSE_ERROR, 'visit', 'visited'),
    createError(ESSAY_WITH_TENSE_ERROR, 'rented', 'hired'),
  ];
  const structure = [
    { kind: 'strength' as const, text: { 'zh-TW': '分段清楚。', en: 'Three clear paragraphs.' } },
  ];
  const criteria = { cohesion: 4, syntax: 4, grammar: 3.5, vocabulary: 4 };
  return createEssay({
    status: 'graded',
    band: 4,
    feedback: { errors, vocab: [], structure, criteria, cap: null },
    ...overrides,
  });
}

export function createTranslationAttempt(overrides: Partial<TranslationAttempt> = {}): TranslationAttempt {
  const userEn = 'We go to the night market yesterday.';
  return {
    id: 'attempt',
    userId: 'learner',
    promptId: translationPrompt.id,
    sourceZh: translationPrompt.sourceZh,
    userEn,
    verdict: 'almost',
    correctedEn: 'We went to the night market yesterday.',
    modelAnswer: 'We visited the night market yesterday.',
    errors: [createError(userEn, 'go', 'went')],
    tips: [
      {
        term: 'night market',
        kk: 'naɪt ˋmɑrkɪt',
        partOfSpeech: 'noun',
        zh: '夜市',
        forms: [],
        audioKey: null,
        note: '「在夜市」說 at the night market。',
      },
    ],
    createdAt: 1,
    ...overrides,
  };
}
