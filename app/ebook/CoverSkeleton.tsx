import { StyleSheet } from 'react-native';

import { COVER_ASPECT_RATIO } from '@/app/magazine/IssueCover';
import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';

const COVER_HEIGHT = 320;

export function CoverSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton width={COVER_HEIGHT * COVER_ASPECT_RATIO} height={COVER_HEIGHT} />
      <Skeleton width={160} />
      <Skeleton width={200} height={sizes.button} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
