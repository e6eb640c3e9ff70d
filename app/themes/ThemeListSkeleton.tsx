import { StyleSheet } from 'react-native';

import { Card, Grid, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { VideoTileSkeleton } from '@/components/VideoTile';
import { spacing } from '@/constants/layout';

import { useThemeColumnCount } from './useThemeColumnCount';

function RowSkeleton() {
  return (
    <Card style={styles.row}>
      <Skeleton width={120} height={68} />
      <Stack gap="sm" flex={1}>
        <Skeleton width="85%" />
        <Skeleton width="55%" height={14} />
        <Skeleton width="40%" height={14} />
      </Stack>
    </Card>
  );
}

export function ThemeListSkeleton({ rowCount }: { rowCount: number }) {
  const columnCount = useThemeColumnCount();
  return (
    <SkeletonGroup>
      <Grid gap="md" columnCount={columnCount}>
        {Array.from({ length: rowCount * columnCount }, (_, index) =>
          columnCount > 1 ? <VideoTileSkeleton key={index} /> : <RowSkeleton key={index} />,
        )}
      </Grid>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
