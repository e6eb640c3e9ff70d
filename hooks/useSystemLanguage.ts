import { useLocales } from 'expo-localization';

import type { Language } from '@/domain/language';

export function useSystemLanguage(): Language {
  return useLocales()[0].languageCode === 'zh' ? 'zh-TW' : 'en';
}
