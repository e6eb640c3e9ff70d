import { useState } from 'react';

import { TextField } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';

import { formDictionary } from '../i18n/form';
import { useField } from './formContext';

export interface FieldProps {
  /** The field's name in the current scope. */
  name: string;
  label: string;
  hint?: string;
}

const MAX_ROW_COUNT = 16;
/** About what fits on a line of a half-width field. A full-width character takes two columns. */
const COLUMNS_PER_ROW = 38;
const FULL_WIDTH_PATTERN = /[\u3000-\u9fff\uff00-\uff60]/g;

/** Returns the height at which a text area shows all of `text`, since it does not grow by itself. */
function estimateRowCount(text: string): number {
  const columnCount = text.length + (text.match(FULL_WIDTH_PATTERN)?.length ?? 0);
  return Math.min(MAX_ROW_COUNT, text.split('\n').length + Math.ceil(columnCount / COLUMNS_PER_ROW));
}

export function StringField({ name, isMultiline, ...labels }: FieldProps & { isMultiline?: boolean }) {
  const { value = '', setValue, error } = useField<string | undefined>(name);
  return (
    <TextField
      {...labels}
      multiline={isMultiline}
      numberOfLines={isMultiline ? estimateRowCount(value) : undefined}
      value={value}
      onChangeText={setValue}
      error={error}
    />
  );
}

/** Keeps the text as it is typed, such as "1." or a final line break, while it parses to the field's value. */
function useParsedField<Value>(
  name: string,
  parse: (text: string) => Value,
  format: (value: Value) => string,
  onChange?: (nextValue: Value) => void,
) {
  const { value, setValue, error } = useField<Value>(name);
  const [typedText, setTypedText] = useState('');
  const valueText = format(value);
  return {
    error,
    value: format(parse(typedText)) === valueText ? typedText : valueText,
    onChangeText(text: string) {
      setTypedText(text);
      const nextValue = parse(text);
      setValue(nextValue);
      onChange?.(nextValue);
    },
  };
}

/** Text that is not a number is kept, so that validation reports it. */
function parseNumber(text: string): number | string | null {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return null;
  return /^\d+\.?\d*$/.test(normalizedText) ? Number(normalizedText) : text;
}

export function NumberField({ name, ...labels }: FieldProps) {
  const inputProps = useParsedField(name, parseNumber, (value) => String(value ?? ''));
  return <TextField {...labels} inputMode="decimal" {...inputProps} />;
}

function parseLines(text: string): string[] {
  return text.split('\n').filter((line) => line.trim() !== '');
}

/** Edits a list of short strings. */
export function LinesField({
  name,
  label,
  hint,
  onChange,
}: FieldProps & { onChange?: (lines: string[]) => void }) {
  const strings = useDictionary(formDictionary);
  const inputProps = useParsedField(name, parseLines, (lines) => lines.join('\n'), onChange);
  return (
    <TextField
      label={label}
      hint={hint ?? strings.onePerLine}
      multiline
      numberOfLines={Math.min(MAX_ROW_COUNT, inputProps.value.split('\n').length + 1)}
      {...inputProps}
    />
  );
}
