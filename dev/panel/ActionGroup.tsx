import { Chip, Row, SectionHeader, Stack } from '@/components/ui';

interface ActionGroupProps<Value> {
  title: string;
  values: readonly Value[];
  getLabel?: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function ActionGroup<Value>({ title, values, getLabel = String, onSelect }: ActionGroupProps<Value>) {
  return (
    <Stack gap="xs">
      <SectionHeader title={title} />
      <Row gap="sm" wrap>
        {values.map((value) => (
          <Chip key={getLabel(value)} label={getLabel(value)} onPress={() => onSelect(value)} />
        ))}
      </Row>
    </Stack>
  );
}
