import { defineDictionary } from '@/constants/i18n/defineDictionary';

export const writingFormDictionary = defineDictionary({
  'zh-TW': {
    prompt: '題目',
    sourceZh: '中文句子',
    focus: '練習重點',
    hint: '提示',
    grading: '批改依據',
    gradingDescription: '學員作答前看不到這些內容。',
    references: '參考譯文',
    referencesHint: '一行一句，至少兩句。列出的正確說法越多，批改越準。',
    tips: '單字提示',
    tip: '單字',
    tipNote: '用法說明（選填）',
    tipNoteHint: '常見搭配、容易混淆的字，或學員常犯的錯。',
    promptEn: '英文說明',
    promptZh: '中文說明',
    isGsatStyle: '學測題型',
    topicKeywords: '主題關鍵字',
    topicKeywordsHint: '一行一個英文字，至少五個。用來判斷文章是否離題。',
  },
  en: {
    prompt: 'Prompt',
    sourceZh: 'Chinese sentence',
    focus: 'Focus',
    hint: 'Hint',
    grading: 'For grading',
    gradingDescription: 'Learners do not see this before they answer.',
    references: 'Reference translations',
    referencesHint:
      'One on each line, at least two. The more correct versions you list, the better the grading.',
    tips: 'Vocabulary tips',
    tip: 'Tip',
    tipNote: 'Usage note (optional)',
    tipNoteHint: 'A collocation, a word that it is confused with, or a frequent mistake.',
    promptEn: 'Instructions in English',
    promptZh: 'Instructions in Chinese',
    isGsatStyle: 'GSAT style',
    topicKeywords: 'Topic keywords',
    topicKeywordsHint:
      'One English word on each line, at least five. They detect an essay that is off topic.',
  },
});
