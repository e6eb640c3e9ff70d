import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { type ColumnWidth, spacing } from '@/constants/layout';

import { useScreenLayout } from './useScreenLayout';

interface ScreenListProps<Item> extends FlatListProps<Item> {
  width?: ColumnWidth;
  ref?: Ref<FlatList<Item>>;
}

/** A FlatList laid out in the screen's column. Its parent is `<Screen body="list">`. */
export function ScreenList<Item>({ width, contentContainerStyle, ...listProps }: ScreenListProps<Item>) {
  const { columnStyle, bottomInset } = useScreenLayout(width);
  const padding = { paddingTop: spacing.xs, paddingBottom: spacing.lg + bottomInset };
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[columnStyle, padding, { flexGrow: 1, gap: spacing.md }, contentContainerStyle]}
      {...listProps}
    />
  );
}
