import { createContext } from 'react';

import { type Theme, themes } from '@/constants/theme';
import type { Language } from '@/domain/language';

export interface Appearance {
  theme: Theme;
  language: Language;
  textScale: number;
  isHapticsEnabled: boolean;
  isMotionReduced: boolean;
}

/** The default lets the root error boundary render outside DesignSystemProvider. */
export const AppearanceContext = createContext<Appearance>({
  theme: themes.light,
  language: 'zh-TW',
  textScale: 1,
  isHapticsEnabled: true,
  isMotionReduced: false,
});
