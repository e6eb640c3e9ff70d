import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand';

import type { PairedCue } from '@/domain/subtitles/cue';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { selectActiveCueIndex } from '../playback/createPlaybackStore';
import { usePlayer } from '../PlayerContext';

/** The active sentence rests this far down the list, which leaves the previous one in view. */
const ACTIVE_ROW_POSITION = 0.3;

/** Keeps the active sentence in view, unless the learner has scrolled away from it to read. */
export function useTranscriptFollowing() {
  const { store } = usePlayer();
  const isForeground = useIsForeground();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<PairedCue>>(null);
  const isDragging = useRef(false);
  const [visibleIndexes] = useState(() => createStore<number[]>(() => []));

  const scrollToActiveCue = useCallback(() => {
    const index = Math.max(0, selectActiveCueIndex(store.getState()));
    void listRef.current?.scrollToIndex({
      index,
      viewPosition: ACTIVE_ROW_POSITION,
      animated: !isMotionReduced,
    });
  }, [store, isMotionReduced]);

  useEffect(() => {
    if (!isForeground) return;
    if (selectActiveCueIndex(store.getState()) > 0) scrollToActiveCue();
    return store.subscribe((state, previousState) => {
      const indexes = [selectActiveCueIndex(previousState), selectActiveCueIndex(state)];
      if (indexes[0] === indexes[1] || isDragging.current) return;
      const wasInView = indexes.some((index) => visibleIndexes.getState().includes(index));
      if (wasInView || state.playhead.isSeeking) scrollToActiveCue();
    });
  }, [store, isForeground, scrollToActiveCue, visibleIndexes]);

  const listProps = {
    ref: listRef,
    onScrollBeginDrag: () => (isDragging.current = true),
    onScrollEndDrag: () => (isDragging.current = false),
    onViewableItemsChanged: ({ viewableItems }: { viewableItems: ViewToken<PairedCue>[] }) =>
      visibleIndexes.setState(
        viewableItems.flatMap((item) => item.index ?? []),
        true,
      ),
  };
  return { listProps, visibleIndexes, scrollToActiveCue };
}
