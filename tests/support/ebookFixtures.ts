import type { EbookIssue } from '@/domain/content/ebookIssue';

export const PAGE_INDEXES = { cover: 0, contents: 1, article: 2, quiz: 3, wordList: 4, closing: 5 };

const LANTERN = { kk: 'ˈlæntɚn', partOfSpeech: 'noun', zh: '天燈', audioKey: null } as const;

/** Returns an e-book with one article and one quiz, which the reader lays out as in `PAGE_INDEXES`. */
export function createEbook(overrides: Partial<EbookIssue> = {}): EbookIssue {
  const titles = { title: 'A Wish in the Sky', titleZh: '天燈裡的願望' };
  return {
    id: 'pingxi',
    issueId: 'pingxi',
    publishAt: 0,
    isPublished: true,
    level: 'intermediate',
    month: '2026-03',
    title: 'Lights Over Pingxi',
    titleZh: '平溪的燈火',
    coverKey: 'covers/issues/pingxi/cover.webp',
    pages: [
      {
        type: 'article',
        id: 'tea_one',
        ...titles,
        lessonId: 'tea_one',
        pictureKey: 'covers/issues/pingxi/1.webp',
        paragraphs: [
          { en: 'Lanterns rise. Visitors cheer.', zh: '天燈升起，遊客歡呼。', html: null, pictureKey: null },
        ],
      },
      {
        type: 'quiz',
        id: 'tea_one_quiz',
        ...titles,
        questions: [
          {
            prompt: 'What rises?',
            options: ['Rivers', 'Lanterns'],
            answerIndex: 1,
            feedback: '請看第一句。',
          },
        ],
      },
    ],
    wordList: [{ word: 'lantern', ...LANTERN, example: { en: 'Light a lantern.', zh: '點一盞天燈。' } }],
    glossary: [{ term: 'lantern', ...LANTERN, forms: [] }],
    ...overrides,
  };
}
