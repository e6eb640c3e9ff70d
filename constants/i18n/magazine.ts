import { defineDictionary, formatCount } from './defineDictionary';

export const magazineDictionary = defineDictionary({
  'zh-TW': {
    levelTabs: { beginner: '初級', intermediate: '中級', upper: '中高級' },
    levelTabsLabel: '雜誌級別',
    thisMonth: '本月',
    emptyTitle: '第一期即將出刊',
    emptyMessage: '新的一期會在每月 1 日上架，先看看其他級別吧。',
    browseLibrary: '瀏覽雜誌',
    issueTitle: (month: string) => `${month}號`,
    issueFacts: (lessonCount: number, wordCount: number, duration: string) =>
      `${lessonCount} 課・${wordCount} 個單字・${duration}`,
    completedLessons: (completedCount: number, lessonCount: number) =>
      `已完成 ${completedCount} / ${lessonCount} 課`,
    lessons: '課程',
    lessonFacts: (titleZh: string, duration: string) => `${titleZh}・${duration}`,
    lessonStates: {
      notStarted: '尚未開始',
      inProgress: '學習中',
      completed: '已完成',
      preview: '試看',
      locked: '訂閱後解鎖',
    },
    startLesson: (lessonNumber: number) => `開始第 ${lessonNumber} 課`,
    resumeLesson: (lessonNumber: number) => `繼續第 ${lessonNumber} 課`,
    watchPreview: '免費試看',
    reviewIssue: '複習這一期',
    openIssue: '查看這一期',
    unlockIssue: '解鎖所有課程',
  },
  en: {
    levelTabs: { beginner: 'Beginner', intermediate: 'Intermediate', upper: 'Upper' },
    levelTabsLabel: 'Magazine level',
    thisMonth: 'New',
    emptyTitle: 'The first issue is on its way',
    emptyMessage: 'A new issue arrives on the 1st of each month. Try another level for now.',
    browseLibrary: 'Browse magazines',
    issueTitle: (month) => month,
    issueFacts: (lessonCount, wordCount, duration) =>
      `${formatCount(lessonCount, 'lesson')} · ${formatCount(wordCount, 'word')} · ${duration}`,
    completedLessons: (completedCount, lessonCount) =>
      `${completedCount} of ${formatCount(lessonCount, 'lesson')} done`,
    lessons: 'Lessons',
    lessonFacts: (titleZh, duration) => `${titleZh} · ${duration}`,
    lessonStates: {
      notStarted: 'Not started',
      inProgress: 'In progress',
      completed: 'Completed',
      preview: 'Preview',
      locked: 'Locked',
    },
    startLesson: (lessonNumber) => `Start lesson ${lessonNumber}`,
    resumeLesson: (lessonNumber) => `Resume lesson ${lessonNumber}`,
    watchPreview: 'Free preview',
    reviewIssue: 'Review issue',
    openIssue: 'View issue',
    unlockIssue: 'Unlock all lessons',
  },
});
