import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';

interface ActionTileProps {
  leading: ReactNode;
  title: string;
  status?: string;
  statusColor?: ColorName;
  onPress: () => void;
}

/** A button that shares a wrapping row with others: two a row on a phone, one on a narrow one. */
export function ActionTile({ leading, title, status, statusColor = 'mutedText', onPress }: ActionTileProps) {
  return (
    <Card onPress={onPress} aria-label={status ? `${title}, ${status}` : title} style={styles.tile}>
      <View style={styles.leading}>{leading}</View>
      <View style={styles.labels}>
        <Text variant="secondary" font="bold">
          {title}
        </Text>
        {status ? (
          <Text variant="caption" color={statusColor} font={statusColor === 'mutedText' ? 'regular' : 'bold'}>
            {status}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 156,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  leading: { width: 36, alignItems: 'center' },
  labels: { flex: 1 },
});
