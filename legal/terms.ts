import type { LegalDocument } from './LegalDocument';

export const terms: LegalDocument = {
  'zh-TW': {
    title: '服務條款',
    sections: [
      {
        heading: '服務內容',
        paragraphs: [
          '月讀英語提供分級雜誌、影音課程、電子書、題庫與 AI 家教。建立帳號或使用本服務，即表示你同意這些條款。未成年人請先取得法定代理人的同意。',
        ],
      },
      {
        heading: '訂閱與免費試用',
        paragraphs: [
          '訂閱按月計費，由 App Store 或 Google Play 收款並自動續訂，價格以訂閱頁面顯示的為準。',
          '每個帳號可免費試用一次，為期 30 天。試用結束時開始收費，除非你在結束的 24 小時前取消。',
          '你可以隨時在商店的訂閱頁面取消，並繼續使用到本期結束。扣款失敗時有 3 天寬限期。退款依各商店的規定辦理。刪除帳號不會取消訂閱。',
        ],
      },
      {
        heading: '內容的使用',
        paragraphs: [
          '雜誌、影片、題目與 PDF 僅供你個人學習，不得轉售或公開散布。已下載的 PDF 需要有效的訂閱才能在 App 中開啟。',
          '你寫的作文與錄音屬於你。我們只用來提供批改與保存你的紀錄。',
        ],
      },
      {
        heading: 'AI 家教與模擬測驗',
        paragraphs: [
          '批改與評分由程式自動產生，可能有錯。分數與級分都是估計值，不代表正式考試的成績。每日使用次數依方案而定，於台灣時間午夜重新計算。',
          '模擬試題為原創，與各考試的主辦單位無關。',
        ],
      },
      {
        heading: '帳號',
        paragraphs: [
          '請妥善保管登入資訊，不要與他人共用帳號。你可以隨時在「設定」中刪除帳號。',
          '本條款以中華民國法律為準據法，且不影響你依消費者保護法享有的權利。',
        ],
      },
    ],
  },
  en: {
    title: 'Terms of Service',
    sections: [
      {
        heading: 'The service',
        paragraphs: [
          'Moonread offers graded magazines, video lessons, e-books, an exam bank and an AI tutor. By creating an account or using the service you agree to these terms. Minors need the consent of a parent or guardian.',
        ],
      },
      {
        heading: 'Subscription and free trial',
        paragraphs: [
          'Subscriptions are monthly, are billed by the App Store or Google Play at the price shown on the Subscription screen, and renew automatically.',
          'Each account gets one free trial of 30 days. Billing starts when it ends, unless you cancel at least 24 hours before.',
          "You can cancel on the store's subscription page at any time, and keep access until the period ends. A failed payment has 3 days of grace. Refunds follow the store's rules. Deleting your account does not cancel a subscription.",
        ],
      },
      {
        heading: 'Using the content',
        paragraphs: [
          'Magazines, videos, questions and PDFs are for your personal study, and may not be resold or published. Downloaded PDFs open in the app while your subscription is valid.',
          'Your essays and recordings are yours. We use them only to give you feedback and to keep your history.',
        ],
      },
      {
        heading: 'The AI tutor and mock tests',
        paragraphs: [
          'Feedback and scores are automatic and can be wrong. Scores and bands are estimates, not official results. The daily number of requests depends on your plan and resets at midnight, Taiwan time.',
          'Mock papers are original and are not affiliated with the organizers of any exam.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'Keep your sign-in details to yourself and do not share your account. You can delete it in Settings at any time.',
          'These terms are governed by the law of Taiwan, and do not limit your rights under its Consumer Protection Act.',
        ],
      },
    ],
  },
};
