import type { Theme } from '@/constants/theme';
import type { Language } from '@/domain/language';

export function applyPageAppearance(_language: Language, _theme: Theme): void {
  // Only a browser has a page around the app.
}
