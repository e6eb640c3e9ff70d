import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';

const SENTENCE_WIDTHS = ['92%', '78%', '86%'] as const;

export function StudySkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Skeleton height={sizes.touchTarget} radius={radii.option} />
      {SENTENCE_WIDTHS.map((width) => (
        <Stack key={width} gap="sm">
          <Skeleton width={width} height={18} />
          <Skeleton width="55%" height={14} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xl } });
