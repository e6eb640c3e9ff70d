import { defineDictionary } from './defineDictionary';

export const reportsDictionary = defineDictionary({
  'zh-TW': {
    title: '回報錯誤',
    reasonQuestion: '哪裡有問題？',
    reasons: {
      text: '英文有錯字或文法錯誤',
      translation: '中文翻譯或解釋不正確',
      media: '聲音或畫面有問題',
      answer: '答案或詳解不正確',
      feedback: '批改或評分不正確',
      other: '其他問題',
    },
    comment: '補充說明（選填）',
    commentTooLong: (maxLength: number) => `最多 ${maxLength} 個字元。`,
    excerptNote: '這段內容會連同回報一起傳給編輯。',
    send: '送出回報',
    discardDialog: { title: '要放棄這則回報嗎？', confirmLabel: '放棄', cancelLabel: '繼續填寫' },
    sent: '謝謝你！編輯會盡快確認。',
    limitReached: '今天的回報次數已達上限，請明天再試。',
  },
  en: {
    title: 'Report a mistake',
    reasonQuestion: "What's wrong?",
    reasons: {
      text: 'A typo or a grammar mistake',
      translation: 'A wrong translation or explanation',
      media: 'A problem with sound or picture',
      answer: 'A wrong answer or explanation',
      feedback: 'A wrong correction or score',
      other: 'Something else',
    },
    comment: 'Details (optional)',
    commentTooLong: (maxLength: number) => `Use at most ${maxLength} characters.`,
    excerptNote: 'The editors receive this text with your report.',
    send: 'Send report',
    discardDialog: { title: 'Discard this report?', confirmLabel: 'Discard', cancelLabel: 'Keep writing' },
    sent: 'Thank you! An editor will check it.',
    limitReached: "You've reached today's report limit. Try again tomorrow.",
  },
});
