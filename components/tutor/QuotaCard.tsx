import { Card, ProgressRing, Row, Stack, Text } from '@/components/ui';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { useAccess } from '@/hooks/useAccess';
import { useAiQuota } from '@/hooks/useAiQuota';
import { useDictionary } from '@/hooks/useDictionary';

export function QuotaCard() {
  const strings = useDictionary(tutorDictionary);
  const { subscription } = useAccess();
  const { remainingCount } = useAiQuota();
  if (!subscription || remainingCount === undefined) return null;
  const limit = DAILY_AI_LIMITS[subscription.plan];

  return (
    <Card>
      <Row gap="lg">
        <ProgressRing value={remainingCount / limit} label={strings.remaining(remainingCount)} size={72}>
          <Text variant="numeral" size={22}>
            {remainingCount}
          </Text>
        </ProgressRing>
        <Stack gap="none" flex={1}>
          <Text variant="label">{strings.quotaTitle}</Text>
          <Text variant="secondary" color="mutedText">
            {strings.quotaRule(limit)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
