import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { getQueryTokens } from '@/domain/content/searchTokens';

const SEARCH_DELAY_MS = 250;

export interface SearchText {
  /** Exactly what the learner typed. */
  text: string;
  setText(text: string): void;
  /** `text` once typing has paused. Empty while it has nothing to search for, as during Zhuyin composition. */
  query: string;
}

export function useSearchText(): SearchText {
  const [text, setText] = useState('');
  const [settledText] = useDebounce(text, SEARCH_DELAY_MS);
  const isSearchable = text !== '' && getQueryTokens(settledText).length > 0;
  return { text, setText, query: isSearchable ? settledText : '' };
}
