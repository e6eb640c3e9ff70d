import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { EssayMark } from './useMarkSelection';

/** About three lines, which covers the error of the estimate. */
const SCROLL_MARGIN = 96;

/** Scrolls an essay to a mark. Phones cannot measure nested text, so its share of the text stands in. */
export function useScrollToMark(text: string) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const textLayout = useRef({ y: 0, height: 0 });

  function handleTextLayout(event: LayoutChangeEvent): void {
    textLayout.current = event.nativeEvent.layout;
  }

  function scrollToMark({ span }: EssayMark): void {
    const { y, height } = textLayout.current;
    const markY = y + (height * span.start) / text.length;
    scrollRef.current?.scrollTo({ y: Math.max(0, markY - SCROLL_MARGIN), animated: !isMotionReduced });
  }

  return { scrollRef, handleTextLayout, scrollToMark };
}
