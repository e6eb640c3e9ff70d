import type { ReactNode, Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { ScrollArea } from '@/components/ui';
import { spacing } from '@/constants/layout';

/** One pane of a two-pane screen, which scrolls on its own. */
export function ScrollPane({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  return (
    <ScrollArea ref={ref} style={styles.pane} contentContainerStyle={styles.content}>
      {children}
    </ScrollArea>
  );
}

// The padding keeps the cards' shadows and focus rings from being clipped, and the margin takes it back.
const styles = StyleSheet.create({
  pane: { flex: 1, margin: -spacing.xs },
  content: { gap: spacing.md, padding: spacing.xs },
});
