import { commonDictionary } from '@/constants/i18n/common';
import { getErrorCode } from '@/domain/AppError';
import { useDictionary } from '@/hooks/useDictionary';

import { StateView, type StateViewProps } from './StateView';

type StateOverrides = Partial<StateViewProps>;
type RetryProps = StateOverrides & { onRetry?: () => void };

export function EmptyState(props: StateOverrides & { title: string }) {
  return <StateView illustration="open-mailbox-with-lowered-flag" {...props} />;
}

export function OfflineState({ onRetry, ...overrides }: RetryProps) {
  const strings = useDictionary(commonDictionary);
  return (
    <StateView
      illustration="satellite-antenna"
      title={strings.errors.offline}
      message={strings.offlineMessage}
      action={onRetry && { label: strings.retry, onPress: () => onRetry() }}
      {...overrides}
    />
  );
}

/** Describes `error` by its code. An `offline` error shows the offline state. */
export function ErrorState({ error, onRetry, ...overrides }: RetryProps & { error: unknown }) {
  const strings = useDictionary(commonDictionary);
  const code = getErrorCode(error);
  if (code === 'offline') return <OfflineState onRetry={onRetry} {...overrides} />;
  return (
    <StateView
      illustration={code === 'notFound' ? 'magnifying-glass-tilted-left' : 'thinking-face'}
      title={code === 'notFound' ? strings.notFoundTitle : strings.errorTitle}
      message={strings.errors[code]}
      action={onRetry && { label: strings.retry, onPress: () => onRetry() }}
      {...overrides}
    />
  );
}

export function LockedState({ onSubscribe, ...overrides }: StateOverrides & { onSubscribe: () => void }) {
  const strings = useDictionary(commonDictionary);
  return (
    <StateView
      illustration="locked"
      title={strings.lockedTitle}
      message={strings.lockedMessage}
      action={{ label: strings.seePlans, onPress: onSubscribe }}
      {...overrides}
    />
  );
}
