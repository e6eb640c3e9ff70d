import type { ComponentProps } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { type CredentialIssue, MIN_PASSWORD_LENGTH } from '@/domain/user/credentials';
import { useDictionary } from '@/hooks/useDictionary';

interface CredentialFieldProps<Values extends FieldValues> extends Omit<
  ComponentProps<typeof TextField>,
  'label'
> {
  control: Control<Values>;
  name: Path<Values> & ('email' | 'password');
}

const inputProps = {
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'name@example.com' },
  password: { secureTextEntry: true },
} as const;

export function CredentialField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: CredentialFieldProps<Values>) {
  const strings = useDictionary(authDictionary);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const messages: Record<CredentialIssue, string> = {
    ...strings.issues,
    passwordTooShort: strings.issues.passwordTooShort(MIN_PASSWORD_LENGTH),
  };
  const kind: 'email' | 'password' = name;

  return (
    <TextField
      ref={ref}
      label={strings[kind]}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && messages[error.message as CredentialIssue]}
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps[kind]}
      {...textFieldProps}
    />
  );
}
