import { useEffect } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { Button } from '../Button';
import { FadeIn } from '../FadeIn';
import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';
import { OverlayModal } from './OverlayModal';
import type { DialogRequest } from './overlayStore';

interface DialogProps {
  dialog: DialogRequest;
  onClose: (isConfirmed: boolean) => void;
}

function DialogContent({ dialog, onClose }: DialogProps) {
  const styles = useStyles();
  const strings = useDictionary(commonDictionary);
  return (
    <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
      <FadeIn style={styles.dialog}>
        <Text role="heading" variant="heading">
          {dialog.title}
        </Text>
        {dialog.message ? <Text color="mutedText">{dialog.message}</Text> : null}
        <View style={styles.actions}>
          {dialog.hasCancelButton && (
            <Button
              variant="secondary"
              label={dialog.cancelLabel ?? strings.cancel}
              onPress={() => onClose(false)}
            />
          )}
          <Button
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            label={dialog.confirmLabel ?? strings.ok}
            onPress={() => onClose(true)}
          />
        </View>
      </FadeIn>
    </ScrollView>
  );
}

/** Covers its parent, and hides its siblings from VoiceOver, without a native modal. */
function InlineDialog(props: DialogProps) {
  useAnnouncement(props.dialog.title);
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <DialogContent {...props} />
    </View>
  );
}

export function Dialog({ isInSheet, ...props }: DialogProps & { isInSheet: boolean }) {
  // On iOS, unmounting a modal that presents another dismisses only the second, and the first blocks the app.
  if (isInSheet && Platform.OS === 'ios') return <InlineDialog {...props} />;
  return (
    <OverlayModal aria-label={props.dialog.title} onRequestClose={() => props.onClose(false)}>
      <DialogContent {...props} />
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.hero,
  },
  // Reversed so that the harmless choice comes first in focus order and last on screen.
  actions: { flexDirection: 'column-reverse', gap: spacing.sm, marginTop: spacing.md },
}));
