import { useContext } from 'react';

import type { Language } from '@/domain/language';

import { AppearanceContext } from './AppearanceContext';

export function useLanguage(): Language {
  return useContext(AppearanceContext).language;
}
