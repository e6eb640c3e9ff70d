import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBackground } from '@/components/ui';
import { columnWidths, radii, spacing } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

const VIDEO_ASPECT_RATIO = 16 / 9;
const MAX_VIDEO_HEIGHT_RATIO = 0.5;

interface PlayerLayoutProps {
  isFullscreen?: boolean;
  stage: ReactNode;
  study: ReactNode;
  /** Under the video, with two panes. */
  details: ReactNode;
  /** At the bottom of the screen, with one pane. */
  footer: ReactNode;
}

/** `stage` keeps its position in the tree in every layout, because remounting it would restart the video. */
export function PlayerLayout({ isFullscreen = false, stage, study, details, footer }: PlayerLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height, isWide } = useLayout();
  const hasTwoPanes = !isFullscreen && (isWide || width > height);
  const hasOnePane = !isFullscreen && !hasTwoPanes;

  const safeAreaStyle: ViewStyle = {
    paddingTop: insets.top + (hasTwoPanes ? spacing.xl : 0),
    paddingLeft: insets.left + (hasTwoPanes ? spacing.xl : 0),
    paddingRight: insets.right + (hasTwoPanes ? spacing.xl : 0),
  };
  const inlineStageStyle: ViewStyle = {
    width: '100%',
    aspectRatio: VIDEO_ASPECT_RATIO,
    borderRadius: hasTwoPanes ? radii.sheet : 0,
  };
  const videoPaneStyle = { maxWidth: height * MAX_VIDEO_HEIGHT_RATIO * VIDEO_ASPECT_RATIO };

  return (
    <ScreenBackground>
      <View style={[styles.fill, !isFullscreen && safeAreaStyle, hasTwoPanes && styles.panes]}>
        <View
          style={[
            isFullscreen ? styles.fill : videoPaneStyle,
            hasOnePane && styles.centered,
            hasTwoPanes && styles.videoPane,
          ]}
        >
          <View
            style={[
              styles.stage,
              { backgroundColor: colors.media },
              isFullscreen ? styles.fill : inlineStageStyle,
            ]}
          >
            {stage}
          </View>
          {hasTwoPanes && details}
        </View>
        {!isFullscreen && (
          <View style={hasTwoPanes ? styles.studyPane : [styles.centered, styles.studyColumn]}>{study}</View>
        )}
        {hasOnePane && footer}
      </View>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { width: '100%', alignSelf: 'center' },
  stage: { overflow: 'hidden' },
  panes: {
    width: '100%',
    maxWidth: columnWidths.full,
    alignSelf: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  videoPane: { flex: 5 },
  studyPane: { flex: 3, maxWidth: columnWidths.narrow },
  studyColumn: {
    flex: 1,
    maxWidth: columnWidths.regular,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
