import { type ReactNode, type RefObject, useRef } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  type ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { type ColumnWidth, spacing } from '@/constants/layout';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollArea } from './ScrollArea';
import { ScrollToTopOnTabPress } from './ScrollToTopOnTabPress';
import { useScreenLayout } from './useScreenLayout';

interface ScreenProps extends Pick<ScreenHeaderProps, 'title' | 'subtitle' | 'onBack'> {
  header?: ScreenHeaderProps['variant'] | 'none';
  headerTrailing?: ReactNode;
  /** Stays under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** The main action. It stays above the safe area and the keyboard. */
  footer?: ReactNode;
  width?: ColumnWidth;
  /** `scroll` scrolls the column, `fixed` fills it, and `list` leaves the body to a ScreenList. */
  body?: 'scroll' | 'fixed' | 'list';
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children?: ReactNode;
}

export function Screen({
  header = 'back',
  headerTrailing,
  toolbar,
  footer,
  width,
  body = 'scroll',
  contentStyle,
  scrollRef: givenScrollRef,
  onRefresh,
  isRefreshing = false,
  children,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const { columnStyle, safeAreaStyle, bottomInset, isInTabs } = useScreenLayout(width);
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = givenScrollRef ?? ownScrollRef;
  const { isMedium } = useLayout();
  useDocumentTitle(headerProps.title);
  // On a large screen the bottom edge is too far from a short form for its action.
  const isFooterInline = isMedium && width === 'form' && Boolean(footer);
  const paddingBottom = footer ? spacing.md : spacing.lg + bottomInset;
  const bodyStyle = [columnStyle, styles.content, { paddingBottom }, contentStyle];
  const refreshControl = onRefresh && (
    <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.mutedText} />
  );

  return (
    <ScreenBackground>
      {isInTabs && <ScrollToTopOnTabPress scrollRef={scrollRef} />}
      {/* Android is edge to edge, so its window does not resize for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, safeAreaStyle]}>
        <View style={columnStyle}>
          {header !== 'none' && <ScreenHeader variant={header} trailing={headerTrailing} {...headerProps} />}
          {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        </View>
        {body === 'scroll' && (
          <ScrollArea
            ref={scrollRef}
            style={isFooterInline && styles.centeredForm}
            refreshControl={refreshControl}
            contentContainerStyle={[styles.grow, bodyStyle]}
          >
            {children}
          </ScrollArea>
        )}
        {body === 'fixed' && <View style={[styles.fill, bodyStyle]}>{children}</View>}
        {body === 'list' && <View style={styles.fill}>{children}</View>}
        {footer ? (
          <View
            style={[
              columnStyle,
              styles.footer,
              isFooterInline && styles.inlineFooter,
              { paddingBottom: Math.max(bottomInset, spacing.lg) },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centeredForm: { flexGrow: 0, marginTop: 'auto' },
  inlineFooter: { marginBottom: 'auto' },
  grow: { flexGrow: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  toolbar: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
