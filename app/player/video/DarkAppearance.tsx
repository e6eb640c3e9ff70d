import { type ReactNode, use, useMemo } from 'react';

import { themes } from '@/constants/theme';
import { AppearanceContext } from '@/hooks/AppearanceContext';

/** Whatever is drawn over a video uses the dark theme, also in a light app. */
export function DarkAppearance({ children }: { children: ReactNode }) {
  const appearance = use(AppearanceContext);
  const darkAppearance = useMemo(() => ({ ...appearance, theme: themes.dark }), [appearance]);
  return <AppearanceContext value={darkAppearance}>{children}</AppearanceContext>;
}
