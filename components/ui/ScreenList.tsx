import { useScrollToTop } from '@react-navigation/native';
import { type RefObject, useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { type ColumnWidth, spacing } from '@/constants/layout';

import { useScreenLayout } from './useScreenLayout';

interface ScreenListProps<Item> extends FlatListProps<Item> {
  width?: ColumnWidth;
  ref?: RefObject<FlatList<Item> | null>;
}

/** A FlatList laid out in the screen's column. Its parent is `<Screen body="list">`. */
export function ScreenList<Item>({ width, ref, contentContainerStyle, ...listProps }: ScreenListProps<Item>) {
  const { columnStyle, bottomInset } = useScreenLayout(width);
  const ownRef = useRef<FlatList<Item>>(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);
  const padding = { paddingTop: spacing.xs, paddingBottom: spacing.lg + bottomInset };
  return (
    <FlatList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, padding, { flexGrow: 1, gap: spacing.md }, contentContainerStyle]}
      {...listProps}
    />
  );
}
