import { Notice } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { getErrorCode, type AppErrorCode } from '@/domain/AppError';
import { useAiQuota } from '@/hooks/useAiQuota';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

function useBlockingCode(isUnitHeld: boolean): AppErrorCode | null {
  const isOnline = useIsOnline();
  const { isExhausted } = useAiQuota();
  if (!isOnline) return 'offline';
  return isExhausted && !isUnitHeld ? 'quotaExceeded' : null;
}

/** Returns false offline and at the daily limit. Pass `isUnitHeld` for work whose unit is already taken. */
export function useCanRequestTutor(isUnitHeld = false): boolean {
  return useBlockingCode(isUnitHeld) === null;
}

/** Says why no request can be sent now, or else why the last one failed. */
export function TutorNotice({ error, isUnitHeld = false }: { error?: Error | null; isUnitHeld?: boolean }) {
  const { errors } = useDictionary(commonDictionary);
  const code = useBlockingCode(isUnitHeld) ?? (error ? getErrorCode(error) : null);
  if (code === null) return null;
  if (code === 'offline') return <Notice tone="neutral" icon="cloud-offline" message={errors.offline} />;
  return <Notice tone={code === 'quotaExceeded' ? 'gold' : 'error'} message={errors[code]} />;
}
