import type { Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** A ScrollView whose buttons take the first tap while the keyboard is up, and that arrow keys can scroll. */
export function ScrollArea(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      // A browser scrolls by keyboard only what can take focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
