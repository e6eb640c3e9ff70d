import { useState } from 'react';

import {
  Button,
  Card,
  Icon,
  Illustration,
  Notice,
  Row,
  Screen,
  Stack,
  Text,
  TextField,
} from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { spacing } from '@/constants/layout';
import { getErrorCode } from '@/domain/AppError';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';

import { BillingWarning } from './BillingWarning';
import { useAccountDeletion } from './useAccountDeletion';

const PROVIDER_NAMES = { google: 'Google', apple: 'Apple' };

function DeletionForm() {
  const { deleteAccount: label, deletion: strings } = useDictionary(settingsDictionary);
  const getErrorMessage = useErrorMessage();
  const { signInMethod } = useSession().user;
  const { deleteAccount, isDeleting, error } = useAccountDeletion();
  const [password, setPassword] = useState('');

  const errorCode = error && getErrorCode(error);
  const isPasswordWrong = signInMethod === 'password' && errorCode === 'invalidCredentials';
  const isPasswordMissing = signInMethod === 'password' && password === '';
  const errorMessage =
    signInMethod !== 'password' && errorCode === 'invalidCredentials'
      ? strings.wrongAccount(PROVIDER_NAMES[signInMethod])
      : getErrorMessage(error);

  function submit() {
    if (!isPasswordMissing && !isDeleting) void deleteAccount(password);
  }

  return (
    <>
      {errorCode && errorCode !== 'canceled' && !isPasswordWrong && (
        <Notice tone="error" message={errorMessage} />
      )}
      {signInMethod === 'password' ? (
        <TextField
          label={strings.password}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          returnKeyType="done"
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submit}
          error={isPasswordWrong ? strings.wrongPassword : undefined}
        />
      ) : (
        <Text variant="secondary" color="mutedText" align="center">
          {strings.providerHint(PROVIDER_NAMES[signInMethod])}
        </Text>
      )}
      <Button
        variant="destructive"
        label={label}
        disabled={isPasswordMissing}
        isLoading={isDeleting}
        onPress={submit}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { deleteAccount: title, deletion: strings } = useDictionary(settingsDictionary);
  return (
    <Screen title={title} width="form" footer={<DeletionForm />}>
      <Stack align="center" gap="xs">
        <Illustration name="wastebasket" size={80} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {strings.headline}
        </Text>
      </Stack>
      <BillingWarning />
      <Card style={{ gap: spacing.md }}>
        <Text variant="label">{strings.consequences}</Text>
        <Stack role="list">
          {strings.deletedItems.map((item) => (
            <Row key={item} role="listitem" gap="md">
              <Icon name="close-circle" color="error" />
              <Stack flex={1}>
                <Text variant="secondary">{item}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Card>
    </Screen>
  );
}
