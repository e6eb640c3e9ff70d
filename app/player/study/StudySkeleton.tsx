import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';

const SENTENCE_WIDTHS = ['92%', '78%', '86%', '70%', '88%'] as const;

export function SentencesSkeleton({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <SkeletonGroup style={[styles.sentences, style]}>
      {SENTENCE_WIDTHS.map((width) => (
        <Stack key={width} gap="sm">
          <Skeleton width={width} height={18} />
          <Skeleton width="55%" height={14} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}

export function StudySkeleton() {
  return (
    <Stack gap="xl" flex={1}>
      <Skeleton height={sizes.touchTarget} radius={radii.option} />
      <SentencesSkeleton />
    </Stack>
  );
}

const styles = StyleSheet.create({ sentences: { flex: 1, gap: spacing.xl, overflow: 'hidden' } });
