import { Notice } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { type AppErrorCode, getErrorCode } from '@/domain/AppError';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Closing a provider's sheet is the user's own choice, so `canceled` shows nothing. */
export function AuthErrorNotice({ error }: { error: Error | null }) {
  const strings = useDictionary(authDictionary);
  const getErrorMessage = useErrorMessage();
  const code = getErrorCode(error);
  if (error === null || code === 'canceled') return null;

  const authMessages: Partial<Record<AppErrorCode, string>> = {
    offline: strings.unreachable,
    timeout: strings.unreachable,
    accessDenied: strings.accountDisabled,
  };
  return <Notice tone="error" message={authMessages[code] ?? getErrorMessage(error)} />;
}
