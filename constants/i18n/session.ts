import { defineDictionary } from './defineDictionary';

export const sessionDictionary = defineDictionary({
  'zh-TW': {
    preparing: '正在準備你的學習空間…',
    signOut: '登出',
    storageFailed: '裝置空間不足，最新的學習紀錄還沒存到裝置上。請連上網路讓它同步。',
  },
  en: {
    preparing: 'Getting your account ready…',
    signOut: 'Sign out',
    storageFailed: "Your latest progress couldn't be saved on this device. Go online so that it can sync.",
  },
});
