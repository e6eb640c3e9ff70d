import { ActivityIndicator, StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { PlayerLayout } from './PlayerLayout';
import { StudySkeleton } from './study/StudySkeleton';
import { CloseButton } from './video/CloseButton';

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
      study={<StudySkeleton />}
      details={<Skeleton height={120} radius={radii.card} style={styles.details} />}
      footer={<Skeleton height={120} radius={radii.sheet} style={styles.footer} />}
    />
  );
}

const styles = StyleSheet.create({
  details: { marginTop: spacing.lg },
  footer: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
