import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { commonDictionary } from '@/constants/i18n/common';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { FadeIn } from '../FadeIn';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { OverlayModal } from './OverlayModal';
import { OverlayOutlet } from './OverlayOutlet';
import { useOverlayStore } from './overlayStore';

interface SheetProps {
  isVisible: boolean;
  /** Called by the close button, the backdrop, Android's back button and Escape. */
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  /** `list` leaves the scrolling and the padding to a FlatList among the children. */
  body?: 'scroll' | 'list';
  children: ReactNode;
}

/** A bottom sheet on phones and a centered panel on larger screens. Its content scrolls. */
export function Sheet({ isVisible, onClose, title, footer, body = 'scroll', children }: SheetProps) {
  const styles = useStyles();
  const strings = useDictionary(commonDictionary);
  const insets = useSafeAreaInsets();
  const { isMedium } = useLayout();
  const isCoveredByDialog = useStore(useOverlayStore(), ({ dialogs }) => dialogs.length > 0);
  if (!isVisible) return null;

  const paddingBottom = isMedium ? spacing.lg : Math.max(insets.bottom, spacing.lg);
  return (
    <OverlayModal
      aria-label={title}
      // Only on the web is the dialog rendered outside the sheet.
      aria-hidden={Platform.OS === 'web' && isCoveredByDialog}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, isMedium && styles.centered]}>
        <FadeIn offset={spacing.xxl} style={[styles.sheet, isMedium && styles.panel, { paddingBottom }]}>
          <View style={styles.header}>
            <Text role="heading" variant="subheading" style={styles.title}>
              {title}
            </Text>
            <IconButton variant="plain" icon="close" label={strings.close} onPress={onClose} />
          </View>
          {body === 'list' ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </FadeIn>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      </KeyboardAvoidingView>
      <OverlayOutlet isInSheet />
    </OverlayModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // `isolation` keeps the sheet's zIndex from raising it above the outlet's toast and dialog.
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', isolation: 'isolate' },
  centered: { justifyContent: 'center' },
  backdrop: { backgroundColor: colors.backdrop },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxHeight: '88%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  panel: { maxWidth: 520, borderRadius: radii.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1 },
  list: { flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
