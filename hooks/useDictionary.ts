import type { Dictionary } from '@/constants/i18n/defineDictionary';

import { useLanguage } from './useLanguage';

export function useDictionary<Strings>(dictionary: Dictionary<Strings>): Strings {
  return dictionary[useLanguage()];
}
