import { View } from 'react-native';

import { Divider, IconButton } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import type { HistorySource } from './HistorySource';

interface HistoryItemProps<Item> {
  source: HistorySource<Item>;
  record: Item;
  isFirst: boolean;
  isLast: boolean;
  onDelete(): void;
}

/** One row of the history. Together the rows look like one card, which a virtualized list cannot be wrapped in. */
export function HistoryItem<Item>({ source, record, isFirst, isLast, onDelete }: HistoryItemProps<Item>) {
  const styles = useStyles();
  const label = useDictionary(progressDictionary).deleteRecord(source.getTitle(record));
  const deleteButton = (
    <IconButton icon="trash-outline" variant="plain" color="mutedText" label={label} onPress={onDelete} />
  );
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <source.Row record={record} action={deleteButton} />
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
