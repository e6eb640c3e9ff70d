import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, Card, Illustration, Notice, Screen, Stack, Text, TextField } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useRuntime';

import { shellDictionary } from '../i18n/shell';

const credentialsSchema = z.object({
  email: z.string().normalize('NFKC').trim().pipe(z.email()),
  password: z.string().min(1),
});

export function SignInScreen() {
  const strings = useDictionary(shellDictionary);
  const getErrorMessage = useErrorMessage();
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    mutationFn: ({ email, password }: z.infer<typeof credentialsSchema>) =>
      auth.signInWithEmail(email, password),
  });
  const submit = () => void handleSubmit((credentials) => signIn.mutate(credentials))();

  return (
    <Screen header="none" width="form" contentStyle={{ justifyContent: 'center' }}>
      <Stack align="center" gap="xs">
        <Illustration name="crescent-moon" size={72} />
        <Text variant="numeral">Moonread</Text>
        <Text role="heading" variant="subheading">
          {strings.name}
        </Text>
        <Text color="mutedText">{strings.signInPrompt}</Text>
      </Stack>
      <Card variant="hero">
        <Stack gap="lg">
          <Controller
            control={control}
            name="email"
            render={({ field, fieldState }) => (
              <TextField
                label={strings.email}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={submit}
                error={fieldState.error && strings.emailInvalid}
              />
            )}
          />
          <Controller
            control={control}
            name="password"
            render={({ field, fieldState }) => (
              <TextField
                label={strings.password}
                secureTextEntry
                autoComplete="current-password"
                value={field.value}
                onChangeText={field.onChange}
                onSubmitEditing={submit}
                error={fieldState.error && strings.passwordRequired}
              />
            )}
          />
          {signIn.error && <Notice tone="error" message={getErrorMessage(signIn.error)} />}
          <Button label={strings.signIn} isLoading={signIn.isPending} onPress={submit} />
        </Stack>
      </Card>
    </Screen>
  );
}
