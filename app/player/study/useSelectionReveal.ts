import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { PairedCue } from '@/domain/subtitles/cue';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { useWordLookup } from './WordLookup';

/** Returns the transcript's layout handler. The word card shortens the list, which must not hide the tapped row. */
export function useSelectionReveal(listRef: RefObject<FlashListRef<PairedCue> | null>) {
  const { selection } = useWordLookup();
  const isMotionReduced = useReducedMotion();

  return ({ nativeEvent }: LayoutChangeEvent) => {
    const list = listRef.current;
    const row = selection?.tab === 'transcript' ? list?.getLayout(selection.textIndex) : undefined;
    if (!list || !row) return;
    // The row's end comes into view, unless that would push its English out at the top.
    const offset = Math.min(row.y, row.y + row.height - nativeEvent.layout.height);
    if (offset > list.getAbsoluteLastScrollOffset())
      list.scrollToOffset({ offset, animated: !isMotionReduced });
  };
}
