import type { LegalDocument } from './LegalDocument';

export const privacy: LegalDocument = {
  'zh-TW': {
    title: '隱私權政策',
    sections: [
      {
        heading: '我們蒐集的資料',
        paragraphs: [
          '帳號：電子郵件、登入方式、程度、學習目標與通知設定。',
          '學習紀錄：觀看進度、學習時間、測驗作答、遊戲成績、複習卡、翻譯、作文、口說錄音，以及你送出的錯誤回報。',
          '訂閱狀態與商店的交易代碼。我們不會取得你的信用卡資料。若你開啟通知，我們也會保存裝置的推播代碼。',
        ],
      },
      {
        heading: '資料的用途',
        paragraphs: [
          '資料只用來提供服務：在你的裝置之間同步、批改與評分、確認訂閱，以及傳送你選擇的通知。',
          'App 沒有廣告，也沒有第三方分析工具。我們不會出售你的資料。',
        ],
      },
      {
        heading: '資料存放的位置',
        paragraphs: [
          '帳號與紀錄存放在 Google Firebase，錄音存放在我們的雲端儲存空間。作文與錄音在我們自己的伺服器上批改，不會傳給任何 AI 服務商。',
          '麥克風只在你按下錄音時啟用。',
        ],
      },
      {
        heading: '你的權利',
        paragraphs: [
          '你可以在「學習紀錄」查看並刪除任何一筆紀錄，也可以在「設定」刪除整個帳號。資料會保存到你刪除為止。',
          '依個人資料保護法，你也可以要求查詢、複製、更正或停止使用你的資料。請透過商店頁面上的客服聯絡方式與我們聯繫。',
        ],
      },
    ],
  },
  en: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we collect',
        paragraphs: [
          'Your account: email address, sign-in method, level, goal and notification settings.',
          'Your study: watch progress, study time, test answers, game results, review cards, translations, essays, speaking recordings and the mistakes you report.',
          "Your subscription status and the store's transaction reference. We never see your card details. If you turn on notifications, we also keep your device's push token.",
        ],
      },
      {
        heading: 'How we use it',
        paragraphs: [
          'Only to provide the service: to sync your devices, grade your work, check your subscription and send the notifications you chose.',
          'The app has no advertising and no third-party analytics. We do not sell your data.',
        ],
      },
      {
        heading: 'Where it is kept',
        paragraphs: [
          'Accounts and records are kept in Google Firebase, and recordings in our cloud storage. Essays and recordings are graded on our own servers and go to no AI provider.',
          'The microphone is on only while you record.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'You can see and delete any record in Progress, and delete your whole account in Settings. We keep your data until you delete it.',
          "Under Taiwan's Personal Data Protection Act you may also ask to see, copy or correct your data, or to stop its use. Use the support contact on the app's store page.",
        ],
      },
    ],
  },
};
