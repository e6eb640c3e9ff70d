import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

export const ACTION_TILE_ICON_SIZE = 32;

interface ActionTileProps {
  leading: ReactNode;
  title: string;
  status?: string;
  statusColor?: ColorName;
  onPress: () => void;
}

/** A button with an icon, which fills a cell of a Grid. */
export function ActionTile({ leading, title, status, statusColor = 'mutedText', onPress }: ActionTileProps) {
  const { isNarrow } = useLayout();
  return (
    <Card
      onPress={onPress}
      aria-label={status ? `${title}, ${status}` : title}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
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
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  narrowTile: { gap: spacing.xs + 2, padding: spacing.sm },
  leading: { width: ACTION_TILE_ICON_SIZE, alignItems: 'center' },
  labels: { flex: 1 },
});
