import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { themesDictionary } from '@/constants/i18n/themes';
import { spacing } from '@/constants/layout';
import { FIRST_THEME_YEAR } from '@/domain/content/themeVideo';
import { LEVELS } from '@/domain/level';
import { getTaipeiDateParts } from '@/domain/time/taipeiTime';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';

import type { ThemeFilters } from './themeQuery';

export function FilterChips({
  filters,
  onChange,
}: {
  filters: ThemeFilters;
  onChange: (filters: ThemeFilters) => void;
}) {
  const strings = useDictionary(themesDictionary);
  const { levels } = useDictionary(commonDictionary);
  const currentYear = getTaipeiDateParts(useNow()).year;
  const years = Array.from({ length: currentYear - FIRST_THEME_YEAR + 1 }, (_, index) => currentYear - index);

  return (
    <View style={useHasTwoColumns() && styles.sideBySide}>
      <ChipGroup
        label={strings.levelFilter}
        allLabel={strings.allLevels}
        values={LEVELS}
        getLabel={(level) => levels[level]}
        selectedValue={filters.level}
        onSelect={(level) => onChange({ ...filters, level })}
      />
      <ChipGroup
        label={strings.yearFilter}
        allLabel={strings.allYears}
        values={years}
        getLabel={String}
        selectedValue={filters.year}
        onSelect={(year) => onChange({ ...filters, year })}
      />
    </View>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  allLabel: string;
  values: readonly Value[];
  getLabel(value: Value): string;
  selectedValue: Value | undefined;
  onSelect(value: Value | undefined): void;
}

function ChipGroup<Value>({
  label,
  allLabel,
  values,
  getLabel,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.group}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...values].map((value) => (
        <Chip
          key={String(value)}
          role="radio"
          label={value === undefined ? allLabel : getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xxl },
  // The chips scroll under the column's padding, to the edge of a phone's screen.
  group: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
