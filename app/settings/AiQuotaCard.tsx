import { Card, Illustration, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { DAILY_AI_LIMITS, type Plan } from '@/domain/subscription/subscription';
import { useAiQuota } from '@/hooks/useAiQuota';
import { useDictionary } from '@/hooks/useDictionary';

export function AiQuotaCard({ plan }: { plan: Plan }) {
  const strings = useDictionary(settingsDictionary).aiQuota;
  const { remainingCount } = useAiQuota();
  const limit = DAILY_AI_LIMITS[plan];
  return (
    <Card>
      <Row gap="md">
        <Illustration name="robot" size={40} />
        <Stack gap="sm" flex={1}>
          <Row justify="space-between" wrap>
            <Text variant="label">{strings.title}</Text>
            <Text variant="secondary" color="mutedText">
              {remainingCount === undefined ? strings.limit(limit) : strings.remaining(remainingCount, limit)}
            </Text>
          </Row>
          <ProgressBar value={(remainingCount ?? 0) / limit} label={strings.title} />
        </Stack>
      </Row>
    </Card>
  );
}
