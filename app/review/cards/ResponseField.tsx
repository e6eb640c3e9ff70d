import { TextField } from '@/components/ui';

import type { ResponseInput } from './FaceProps';

interface ResponseFieldProps {
  label: string;
  input: ResponseInput;
  isRevealed: boolean;
}

/** Spelling is part of the answer, so the keyboard offers no corrections. */
export function ResponseField({
  label,
  input: { response, onChange, onSubmit },
  isRevealed,
}: ResponseFieldProps) {
  if (isRevealed && response.text.trim() === '') return null;
  return (
    <TextField
      label={label}
      value={response.text}
      readOnly={isRevealed}
      onChangeText={(text) => onChange({ ...response, text })}
      onSubmitEditing={onSubmit}
      enterKeyHint="done"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
    />
  );
}
