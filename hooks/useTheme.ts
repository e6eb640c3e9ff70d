import { useContext } from 'react';

import type { Theme } from '@/constants/theme';

import { AppearanceContext } from './AppearanceContext';

export function useTheme(): Theme {
  return useContext(AppearanceContext).theme;
}
