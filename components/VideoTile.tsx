import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, ProgressBar, Row, Skeleton, Stack, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/layout';

import { CatalogImage, THUMBNAIL_ASPECT_RATIO } from './CatalogImage';

interface VideoTileProps extends Pick<ComponentProps<typeof Card>, 'aria-label' | 'testID' | 'onPress'> {
  thumbnailKey: string;
  title: string;
  subtitle: string;
  /** The saved position, from 0 to 1, of a video that is unfinished. */
  positionFraction?: number;
  /** The last line: facts about the video. */
  children: ReactNode;
  /** Marks the video's state, at the end of the last line. */
  indicator: ReactNode;
}

/** A video in a grid, on screens that have room for a large thumbnail. */
export function VideoTile(props: VideoTileProps) {
  const { thumbnailKey, title, subtitle, positionFraction, indicator, children, ...cardProps } = props;
  return (
    <Card style={styles.card} {...cardProps}>
      <View>
        <CatalogImage mediaKey={thumbnailKey} />
        {positionFraction !== undefined && (
          <ProgressBar height={4} tone="gold" value={positionFraction} style={styles.position} />
        )}
      </View>
      <Stack gap="none" style={styles.titles}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" color="mutedText" numberOfLines={2}>
          {subtitle}
        </Text>
      </Stack>
      <Row justify="space-between" style={styles.facts}>
        {children}
        {indicator}
      </Row>
    </Card>
  );
}

export function VideoTileSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton height="auto" radius={radii.small} style={styles.thumbnailSkeleton} />
      <Stack gap="md" style={styles.titles}>
        <Skeleton width="85%" />
        <Skeleton width="55%" height={14} />
        <Skeleton width="35%" height={20} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
  position: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  titles: { flexGrow: 1, paddingHorizontal: spacing.xs },
  facts: { minHeight: 24, paddingHorizontal: spacing.xs },
  thumbnailSkeleton: { aspectRatio: THUMBNAIL_ASPECT_RATIO },
});
