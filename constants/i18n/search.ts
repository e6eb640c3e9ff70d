import { defineDictionary } from './defineDictionary';

export const searchDictionary = defineDictionary({
  'zh-TW': { clearSearch: '清除搜尋' },
  en: { clearSearch: 'Clear search' },
});
