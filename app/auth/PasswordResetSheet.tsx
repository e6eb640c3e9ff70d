import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { Button, Notice, Sheet, Text } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { commonDictionary } from '@/constants/i18n/common';
import { getErrorCode } from '@/domain/AppError';
import { passwordResetSchema } from '@/domain/user/credentials';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useRuntime';

import { AuthErrorNotice } from './AuthErrorNotice';
import { CredentialField } from './CredentialField';

export function PasswordResetSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const strings = useDictionary(authDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const language = useLanguage();
  const { auth } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email },
  });
  const request = useMutation({ mutationFn: (address: string) => auth.sendPasswordReset(address, language) });
  const submit = handleSubmit((values) => {
    if (!request.isPending) request.mutate(values.email);
  });
  // An unknown address gets the same answer, so the form does not reveal who has an account.
  const isSent = request.isSuccess || getErrorCode(request.error) === 'invalidCredentials';

  return (
    <Sheet isVisible title={strings.resetTitle} onClose={onClose}>
      {isSent ? (
        <>
          <Notice tone="success" message={strings.resetSent(request.variables ?? email)} />
          <Button label={commonStrings.done} onPress={onClose} />
        </>
      ) : (
        <>
          <Text color="mutedText">{strings.resetMessage}</Text>
          <CredentialField
            control={control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
          <AuthErrorNotice error={request.error} />
          <Button label={strings.sendResetLink} isLoading={request.isPending} onPress={() => submit()} />
        </>
      )}
    </Sheet>
  );
}
