import { defineDictionary } from './defineDictionary';

export const notificationsDictionary = defineDictionary({
  'zh-TW': {
    channelName: '新刊與學習提醒',
    explanationTitle: '開啟通知，不錯過新一期',
    explanation: '我們只會在新一期上架、你設定的學習時間，以及免費試用結束前兩天通知你。',
    allow: '開啟通知',
    notNow: '稍後再說',
    isOff: '這部裝置還沒開啟通知。',
    denied: '通知已在系統設定中關閉。',
    openSettings: '前往設定',
    unsupported: '通知只會傳送到手機版 App。',
    dailyTitle: '今天讀英文了嗎？',
    dailyBody: '花五分鐘看一課，讓連續紀錄再多一天。',
    trialTitle: '免費試用還剩兩天',
    trialBody: (endDate: string) => `試用將在 ${endDate}結束並開始收費。若不想續訂，請在這之前取消。`,
  },
  en: {
    channelName: 'New issues and reminders',
    explanationTitle: 'Never miss a new issue',
    explanation:
      'We only notify you when a new issue is out, at your study time, and two days before a free trial ends.',
    allow: 'Turn on',
    notNow: 'Not now',
    isOff: "Notifications aren't on for this device yet.",
    denied: 'Notifications are turned off in system settings.',
    openSettings: 'Open Settings',
    unsupported: 'Notifications go to the phone app only.',
    dailyTitle: 'Time for some English',
    dailyBody: 'Five minutes with one lesson keeps your streak going.',
    trialTitle: 'Your free trial ends in two days',
    trialBody: (endDate) => `Billing starts on ${endDate}. Cancel before then if you don't want to continue.`,
  },
});
