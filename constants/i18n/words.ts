import { defineDictionary } from './defineDictionary';

export const wordsDictionary = defineDictionary({
  'zh-TW': {
    pronounce: (term: string) => `播放 ${term} 的發音`,
    save: '加入複習',
    remove: '從複習中移除',
    saved: '已加入複習',
    removeTitle: (term: string) => `要移除「${term}」嗎？`,
    removeMessage: '這張卡片的複習進度也會一併刪除。',
    noMeaning: '這個字還沒有中文解釋。',
    closeCard: '關閉單字卡',
    translation: '中文翻譯',
    lookUpWords: '查單字',
    wordListHint: '點單字聽發音，或把它加入複習。',
  },
  en: {
    pronounce: (term) => `Hear ${term}`,
    save: 'Save to review',
    remove: 'Remove from review',
    saved: 'Saved to review',
    removeTitle: (term) => `Remove “${term}”?`,
    removeMessage: 'Your review progress for this card will be deleted too.',
    noMeaning: 'This word has no Chinese meaning yet.',
    closeCard: 'Close word card',
    translation: 'Translation',
    lookUpWords: 'Words',
    wordListHint: 'Tap a word to hear it or save it for review.',
  },
});
