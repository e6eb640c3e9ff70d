import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, ScrollArea, Stack } from '@/components/ui';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { columnWidths, spacing } from '@/constants/layout';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useLayout } from '@/hooks/useLayout';

const SIDE_PANE_WIDTH = 360;
/** Below this height, controls under the content would leave it no room. */
const MIN_STACKED_HEIGHT = 500;

/** `landscape` is a phone on its side, and `panes` has room for a side pane. */
export function usePracticeLayout(): 'column' | 'landscape' | 'panes' {
  const { isMedium, height } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  if (isMedium && height < MIN_STACKED_HEIGHT) return 'landscape';
  return hasTwoColumns ? 'panes' : 'column';
}

interface PracticeScreenProps extends Omit<ComponentProps<typeof Screen>, 'footer' | 'width' | 'body'> {
  /** Stays in view: under the content, or beside it in the `landscape` layout. */
  controls: ReactNode;
  /** Shown only in the `panes` layout. */
  sidePane: ReactNode;
}

/** Every layout has the same element tree, so rotating the device does not unmount a running recorder. */
export function PracticeScreen({ controls, sidePane, scrollRef, children, ...props }: PracticeScreenProps) {
  const layout = usePracticeLayout();
  const width = layout === 'column' ? 'regular' : 'full';
  const { columnStyle, bottomInset } = useScreenLayout(width);
  const isLandscape = layout === 'landscape';
  const contentStyle = [columnStyle, styles.content];

  return (
    <Screen {...props} width={width} body="list">
      <View style={[columnStyle, styles.panes, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>
        <View style={[styles.mainPane, isLandscape && styles.row]}>
          <ScrollArea
            ref={scrollRef}

            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollArea>
          <Stack gap="sm" style={[columnStyle, styles.controls, isLandscape && styles.sideControls]}>
            {controls}
          </Stack>
        </View>
        {layout === 'panes' && (
          <ScrollArea style={styles.sidePane} contentContainerStyle={contentStyle}>
            {sidePane}
          </ScrollArea>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', paddingHorizontal: 0 },
  mainPane: { flex: 1 },
  row: { flexDirection: 'row' },
  content: {
    flexGrow: 1,
    maxWidth: columnWidths.wide,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  controls: { maxWidth: columnWidths.wide, paddingTop: spacing.sm },
  sideControls: { width: SIDE_PANE_WIDTH, paddingLeft: 0 },
  sidePane: { flexGrow: 0, width: SIDE_PANE_WIDTH + 2 * spacing.xl },
});
