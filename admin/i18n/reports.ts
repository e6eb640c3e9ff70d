import { defineDictionary } from '@/constants/i18n/defineDictionary';

export const reportListDictionary = defineDictionary({
  'zh-TW': {
    statusFilter: '狀態',
    statuses: { open: '待處理', resolved: '已處理' },
    emptyTitles: { open: '沒有待處理的回報', resolved: '還沒有處理過的回報' },
    emptyMessage: '學員在課程、題目或 AI 批改裡回報的錯誤會出現在這裡。',
    targetTypes: { lesson: '雜誌課程', themeVideo: '主題影片', question: '試題', tutorFeedback: 'AI 家教' },
    features: { translation: '翻譯', essay: '作文', speaking: '口說' },
    questionNumber: (number: string) => `第 ${number} 題`,
    openContent: '開啟內容',
    resolve: '標為已處理',
    reopen: '改回待處理',
  },
  en: {
    statusFilter: 'Status',
    statuses: { open: 'Open', resolved: 'Resolved' },
    emptyTitles: { open: 'No open reports', resolved: 'No resolved reports yet' },
    emptyMessage: 'Mistakes that learners report in lessons, questions and tutor feedback appear here.',
    targetTypes: {
      lesson: 'Lesson',
      themeVideo: 'Theme video',
      question: 'Question',
      tutorFeedback: 'AI tutor',
    },
    features: { translation: 'Translation', essay: 'Essay', speaking: 'Speaking' },
    questionNumber: (number: string) => `Question ${number}`,
    openContent: 'Open content',
    resolve: 'Resolve',
    reopen: 'Reopen',
  },
});
