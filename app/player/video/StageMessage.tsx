import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Row, Stack, Text, useNativeAnnouncement } from '@/components/ui';
import { sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayout } from '@/hooks/useLayout';

import { usePlayer } from '../PlayerContext';
import { Poster } from './Poster';

interface StageMessageProps {
  /** The thumbnail behind the message. Defaults to the current video's. */
  posterKey?: string;
  overline?: string;
  title: string;
  message?: string;
  /** The buttons. */
  children: ReactNode;
}

/** A message that covers the video. It scrolls if large text does not fit. */
export function StageMessage({ posterKey, overline, title, message, children }: StageMessageProps) {
  const styles = useStyles();
  const { isMedium } = useLayout();
  const { video } = usePlayer();
  useNativeAnnouncement(title);
  return (
    <>
      <Poster mediaKey={posterKey ?? video.thumbnailKey} />
      <ScrollView style={[StyleSheet.absoluteFill, styles.scrim]} contentContainerStyle={styles.content}>
        <Stack role="status" gap="none" align="center" style={styles.text}>
          {overline && (
            <Text variant="caption" font="bold" color="onMediaSecondary">
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            aria-level={2}
            variant={isMedium ? 'title' : 'subheading'}
            font="display"
            color="onMedia"
            align="center"
          >
            {title}
          </Text>
          {message && (
            <Text variant="secondary" color="onMedia" align="center">
              {message}
            </Text>
          )}
        </Stack>
        <Row wrap justify="center">
          {children}
        </Row>
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.mediaScrim },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.sm },
  // Clear of the buttons in the corners.
  text: { paddingHorizontal: sizes.touchTarget },
}));
