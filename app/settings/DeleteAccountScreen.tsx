import { useState } from 'react';

import {
  Button,
  Card,
  Illustration,
  Notice,
  Screen,
  Stack,
  Text,
  TextField,
  useToast,
} from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { getErrorCode } from '@/domain/AppError';
import { findStore } from '@/domain/subscription/submitPurchaseCallable';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';
import { useSubscriptionService } from '@/hooks/useSubscriptionService';

import { useAccountDeletion } from './useAccountDeletion';

const PROVIDER_NAMES = { google: 'Google', apple: 'Apple' };

function BillingCard({ providerRef }: { providerRef: string | undefined }) {
  const strings = useDictionary(settingsDictionary).deletion;
  const subscriptionService = useSubscriptionService();
  const { showError } = useToast();
  const openStore = () =>
    void subscriptionService
      .manage(providerRef === undefined ? undefined : findStore(providerRef))
      .catch(showError);
  return (
    <Card tone="gold">
      <Stack>
        <Text variant="secondary">{strings.billing}</Text>
        <Button
          variant="tinted"
          size="small"
          icon="open-outline"
          label={strings.manageSubscription}
          onPress={openStore}
        />
      </Stack>
    </Card>
  );
}

export function DeleteAccountScreen() {
  const { deleteAccount: title, deletion: strings } = useDictionary(settingsDictionary);
  const getErrorMessage = useErrorMessage();
  const { signInMethod } = useSession().user;
  const { subscription } = useAccess();
  const { deleteAccount, isDeleting, error } = useAccountDeletion();
  const [password, setPassword] = useState('');

  const errorCode = error && getErrorCode(error);
  const isPasswordWrong = signInMethod === 'password' && errorCode === 'invalidCredentials';
  const footer = (
    <>
      {errorCode && errorCode !== 'canceled' && !isPasswordWrong && (
        <Notice tone="error" message={getErrorMessage(error)} />
      )}
      <Button
        variant="destructive"
        label={title}
        disabled={signInMethod === 'password' && password === ''}
        isLoading={isDeleting}
        onPress={() => void deleteAccount(password)}
      />
    </>
  );

  return (
    <Screen title={title} width="form" footer={footer}>
      <Stack align="center" gap="sm">
        <Illustration name="wastebasket" size={96} />
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {strings.headline}
        </Text>
        <Text color="mutedText" align="center">
          {strings.consequences}
        </Text>
      </Stack>
      {subscription !== null && <BillingCard providerRef={subscription?.providerRef} />}
      {signInMethod === 'password' ? (
        <TextField
          label={strings.password}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          value={password}
          onChangeText={setPassword}
          error={isPasswordWrong ? strings.wrongPassword : undefined}
        />
      ) : (
        <Notice message={strings.providerHint(PROVIDER_NAMES[signInMethod])} />
      )}
    </Screen>
  );
}
