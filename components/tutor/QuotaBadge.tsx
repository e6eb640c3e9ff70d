import { Badge } from '@/components/ui';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { useAiQuota } from '@/hooks/useAiQuota';
import { useDictionary } from '@/hooks/useDictionary';

export function QuotaBadge() {
  const strings = useDictionary(tutorDictionary);
  const { remainingCount, isExhausted } = useAiQuota();
  if (remainingCount === undefined) return null;
  return <Badge tone={isExhausted ? 'error' : 'neutral'} label={strings.remaining(remainingCount)} />;
}
