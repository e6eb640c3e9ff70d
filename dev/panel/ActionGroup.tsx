import { Chip, Row, SectionHeader, Stack } from '@/components/ui';

interface ActionGroupProps<Value> {
  title: string;
  values: readonly Value[];
  /** Makes the group a choice. Without it, each value is an action. */
  selectedValue?: Value;
  getLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function ActionGroup<Value>(props: ActionGroupProps<Value>) {
  const { title, values, selectedValue, getLabel = String, onSelect } = props;
  return (
    <Stack gap="xs">
      <SectionHeader title={title} />
      <Row gap="xs" wrap>
        {values.map((value) => (
          <Chip
            key={getLabel(value)}
            label={getLabel(value)}
            isSelected={selectedValue === undefined ? undefined : value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </Row>
    </Stack>
  );
}
