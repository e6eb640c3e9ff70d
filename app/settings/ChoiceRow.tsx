import { OptionCard, Stack, type IconName } from '@/components/ui';

import { SheetRow } from './SheetRow';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  /** The label of each choice, in order. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value extends string>({
  icon,
  title,
  labels,
  value,
  onChange,
}: ChoiceRowProps<Value>) {
  return (
    <SheetRow icon={icon} title={title} value={labels[value]}>
      {(closeSheet) => (
        <Stack gap="sm" role="radiogroup" aria-label={title}>
          {(Object.keys(labels) as Value[]).map((choice) => (
            <OptionCard
              key={choice}
              label={labels[choice]}
              isSelected={choice === value}
              onPress={() => {
                onChange(choice);
                closeSheet();
              }}
            />
          ))}
        </Stack>
      )}
    </SheetRow>
  );
}
