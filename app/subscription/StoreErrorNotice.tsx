import { Platform } from 'react-native';

import { Notice } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { getErrorCode } from '@/domain/AppError';
import { useDictionary } from '@/hooks/useDictionary';

/** Closing the checkout is the user's own choice, so `canceled` shows nothing. */
export function StoreErrorNotice({ error, onRetry }: { error: Error | null; onRetry?: () => void }) {
  const strings = useDictionary(subscriptionDictionary);
  const { errors, retry } = useDictionary(commonDictionary);
  const code = getErrorCode(error);
  if (error === null || code === 'canceled') return null;

  // A browser has no store to reach.
  if (code === 'storeUnavailable' && Platform.OS === 'web') {
    return <Notice icon="phone-portrait" message={strings.subscribeOnPhone} />;
  }
  return (
    <Notice
      tone="error"
      message={code === 'conflict' ? strings.otherAccount : errors[code]}
      action={onRetry && { label: retry, onPress: () => onRetry() }}
    />
  );
}
