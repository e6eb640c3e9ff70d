import { defineDictionary } from './defineDictionary';

export const homeDictionary = defineDictionary({
  'zh-TW': {
    greetings: { morning: '早安', afternoon: '午安', evening: '晚安' },
    dateLine: (greeting: string, date: string) => `${greeting}，今天是 ${date}`,
    title: '一起讀英文吧',
    profile: '個人檔案',
    offlineNotice: '你目前處於離線狀態，顯示的是上次的內容。',
    currentIssue: (level: string) => `本月・${level}`,
    latestIssue: (level: string) => `最新一期・${level}`,
    continueWatching: '繼續觀看',
    timeLeft: (duration: string) => `剩 ${duration}`,
    firstLessonTitle: '開始你的第一課',
    firstLessonMessage: '看到一半的影片會出現在這裡。',
    caughtUpTitle: '最近的課都看完了',
    caughtUpMessage: '到雜誌裡挑下一課吧。',
  },
  en: {
    greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
    dateLine: (greeting, date) => `${greeting} · ${date}`,
    title: "Let's read",
    profile: 'Profile',
    offlineNotice: "You're offline. This is what was last loaded.",
    currentIssue: (level) => `This month · ${level}`,
    latestIssue: (level) => `Latest · ${level}`,
    continueWatching: 'Continue watching',
    timeLeft: (duration) => `${duration} left`,
    firstLessonTitle: 'Start your first lesson',
    firstLessonMessage: 'Videos you have started appear here.',
    caughtUpTitle: "You're all caught up",
    caughtUpMessage: 'Pick your next lesson from the magazines.',
  },
});
