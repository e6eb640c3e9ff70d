import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CoverFan } from '@/components/CoverFan';
import { Button, Illustration, Row, Screen, SegmentedControl, Stack, Text } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { spacing } from '@/constants/layout';
import {
  type Credentials,
  MIN_PASSWORD_LENGTH,
  registrationSchema,
  signInSchema,
} from '@/domain/user/credentials';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useRuntime';
import { useShowcasePosition } from '@/hooks/useShowcasePosition';

import { AuthErrorNotice } from './AuthErrorNotice';
import { AuthLayout } from './AuthLayout';
import { CredentialField } from './CredentialField';
import { PasswordResetSheet } from './PasswordResetSheet';

const MODES = ['signIn', 'register'] as const;
type Mode = (typeof MODES)[number];

/** Sign-in and registration share one form, so switching between them keeps what was typed. */
export function EmailSignInScreen() {
  const strings = useDictionary(authDictionary);
  const { auth } = useServices();
  const [mode, setMode] = useState<Mode>('signIn');
  const [resetEmail, setResetEmail] = useState<string | null>(null);
  const { isMedium } = useLayout();
  const showcasePosition = useShowcasePosition();
  const isRegistering = mode === 'register';
  const { control, handleSubmit, clearErrors, getValues, setFocus } = useForm<Credentials>({
    resolver: zodResolver(isRegistering ? registrationSchema : signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const request = useMutation({
    mutationFn: ({ email, password }: Credentials) =>
      isRegistering ? auth.registerWithEmail(email, password) : auth.signInWithEmail(email, password),
  });
  const submit = handleSubmit((credentials) => {
    if (!request.isPending) request.mutate(credentials);
  });

  function changeMode(nextMode: Mode) {
    if (request.isPending) return;
    setMode(nextMode);
    clearErrors();
    request.reset();
  }

  // A phone on its side has no room for a pinned footer above the keyboard.
  const submitSection = (
    <>
      <AuthErrorNotice error={request.error} />
      <Button label={strings.submit[mode]} isLoading={request.isPending} onPress={() => submit()} />
    </>
  );

  return (
    <AuthLayout>
      <Screen
        width="form"
        contentStyle={showcasePosition && styles.centered}
        footer={!isMedium && submitSection}
      >
        {showcasePosition === 'above' && <CoverFan scale={1.1} />}
        <Row gap="lg">
          <Stack gap="xs" flex={1}>
            <Text role="heading" variant="title">
              {isRegistering ? strings.registerTitle : strings.signInTitle}
            </Text>
            <Text variant="secondary" color="mutedText">
              {isRegistering ? strings.registerMessage : strings.signInMessage}
            </Text>
          </Stack>
          <Illustration name={isRegistering ? 'seedling' : 'waving-hand'} size={64} />
        </Row>
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: strings.modes[value] }))}
          value={mode}
          onChange={changeMode}
        />
        <CredentialField
          control={control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <CredentialField
          control={control}
          name="password"
          autoComplete={isRegistering ? 'new-password' : 'current-password'}
          hint={isRegistering ? strings.passwordHint(MIN_PASSWORD_LENGTH) : undefined}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        {!isRegistering && (
          <Row justify="flex-end">
            <Button
              variant="text"
              size="small"
              label={strings.forgotPassword}
              onPress={() => setResetEmail(getValues('email'))}
            />
          </Row>
        )}
        {isMedium && submitSection}
        {resetEmail !== null && <PasswordResetSheet email={resetEmail} onClose={() => setResetEmail(null)} />}
      </Screen>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  // The padding offsets the header, so that the form is centered in the window.
  centered: { justifyContent: 'center', paddingBottom: 3 * spacing.xxl },
});
