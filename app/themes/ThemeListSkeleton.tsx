import { StyleSheet } from 'react-native';

import { Card, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { spacing } from '@/constants/layout';

export function ThemeListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={120} height={68} />
          <Stack gap="sm" flex={1}>
            <Skeleton width="85%" />
            <Skeleton width="55%" height={14} />
            <Skeleton width="40%" height={14} />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
