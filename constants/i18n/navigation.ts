import { defineDictionary } from './defineDictionary';

export const navigationDictionary = defineDictionary({
  'zh-TW': { appName: 'Moonread 月讀英語' },
  en: { appName: 'Moonread' },
});
