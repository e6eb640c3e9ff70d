import { ActivityIndicator, StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { PlayerLayout } from './PlayerLayout';
import { CloseButton } from './video/CloseButton';

const SENTENCE_WIDTHS = ['92%', '78%', '86%'] as const;

export function PlayerSkeleton() {
  const { colors } = useTheme();
  return (
    <PlayerLayout
      stage={
        <>
          <ActivityIndicator
            aria-hidden
            size="large"
            color={colors.onMedia}
            style={StyleSheet.absoluteFill}
          />
          <CloseButton />
        </>
      }
      study={
        <SkeletonGroup style={styles.study}>
          <Skeleton height={sizes.touchTarget} radius={radii.option} />
          {SENTENCE_WIDTHS.map((width) => (
            <Stack key={width} gap="sm">
              <Skeleton width={width} height={18} />
              <Skeleton width="55%" height={14} />
            </Stack>
          ))}
        </SkeletonGroup>
      }
      details={<Skeleton height={120} radius={radii.card} style={styles.details} />}
      footer={<Skeleton height={120} radius={radii.sheet} style={styles.footer} />}
    />
  );
}

const styles = StyleSheet.create({
  study: { gap: spacing.xl },
  details: { marginTop: spacing.lg },
  footer: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
