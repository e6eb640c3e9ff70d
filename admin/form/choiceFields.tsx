import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Row, SwitchRow } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { getOptionLetter } from '@/domain/exams/exam';
import { useDictionary } from '@/hooks/useDictionary';

import { formDictionary } from '../i18n/form';
import { useField } from './formContext';
import { FieldFrame } from './layout';
import type { FieldProps } from './textFields';
import { useControlStyle } from './useControlStyle';

/** `options` maps each value to its label. */
export function SelectField({ name, options, ...labels }: FieldProps & { options: Record<string, string> }) {
  const strings = useDictionary(formDictionary);
  const { value, setValue, error } = useField<string>(name);
  const style = useControlStyle(error !== undefined);
  return (
    <FieldFrame {...labels} error={error}>
      <View style={styles.selectFrame}>
        <select
          aria-label={labels.label}
          aria-invalid={error !== undefined}
          style={{ ...style, appearance: 'none', paddingRight: spacing.xxl }}
          value={value in options ? value : ''}
          onChange={(event) => setValue(event.target.value)}
        >
          <option value="" disabled>
            {strings.choose}
          </option>
          {Object.entries(options).map(([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          ))}
        </select>
        <View style={styles.chevron}>
          <Icon name="chevron-down" size={18} color="mutedText" />
        </View>
      </View>
    </FieldFrame>
  );
}

export function MonthField({ name, ...labels }: FieldProps) {
  const { value, setValue, error } = useField<string>(name);
  const style = useControlStyle(error !== undefined);
  return (
    <FieldFrame {...labels} error={error}>
      <input
        type="month"
        placeholder="YYYY-MM"
        aria-label={labels.label}
        aria-invalid={error !== undefined}
        style={style}
        value={value}
        onChange={(event) => setValue(event.target.value)}
      />
    </FieldFrame>
  );
}

export function SwitchField({ name, label, hint }: FieldProps) {
  const { value, setValue } = useField<boolean>(name);
  return <SwitchRow title={label} subtitle={hint} value={value} onValueChange={setValue} />;
}

interface AnswerPickerProps {
  label: string;
  optionTexts: string[];
  selectedIndexes: (number | null)[];
  error: string | undefined;
  onPress: (optionIndex: number) => void;
}

const MAX_OPTION_LABEL_LENGTH = 28;

/** Shows each option's text beside its letter, so that a wrong key stands out. */
export function AnswerPicker({ label, optionTexts, selectedIndexes, error, onPress }: AnswerPickerProps) {
  return (
    <FieldFrame label={label} error={error}>
      <Row wrap>
        {optionTexts.map((text, index) => (
          <Chip
            key={index}
            label={`${getOptionLetter(index)}. ${text.slice(0, MAX_OPTION_LABEL_LENGTH)}${text.length > MAX_OPTION_LABEL_LENGTH ? '…' : ''}`}
            icon={selectedIndexes.includes(index) ? 'checkmark' : undefined}
            isSelected={selectedIndexes.includes(index)}
            onPress={() => onPress(index)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  selectFrame: { justifyContent: 'center' },
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
