import type { Theme } from '@/constants/theme';
import type { Language } from '@/domain/language';

/** The browser picks a screen reader's voice by the language, and its own controls' colors by the scheme. */
export function applyPageAppearance(language: Language, { scheme, colors }: Theme): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = scheme;
  root.style.backgroundColor = colors.background;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.background);
}
