import { Badge, Card, Divider, Illustration, Row, Stack, Text, useAnnouncement } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import type { SubscriberStanding } from '@/domain/subscription/getStanding';
import { DAILY_AI_LIMITS } from '@/domain/subscription/subscription';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

import { statusAppearances } from './statusAppearance';

export function StatusCard({ standing, price }: { standing: SubscriberStanding; price: string | undefined }) {
  const { status, plan, accessEndsAt, remainingDayCount } = standing;
  const strings = useDictionary(subscriptionDictionary);
  const { plans } = useDictionary(commonDictionary);
  const dateText = strings.statusDates[status](useFormatters().formatDate(accessEndsAt));
  const { tone, icon, illustration } = statusAppearances[status];
  useAnnouncement(`${strings.statuses[status]}, ${dateText}`);

  return (
    <Card variant="hero" tone={status === 'past_due' ? 'error' : undefined}>
      <Stack>
        <Row gap="md">
          <Stack gap="xs" flex={1}>
            <Badge tone={tone} icon={icon} label={strings.statuses[status]} />
            <Text role="heading" aria-level={2} variant="title">
              {plans[plan]}
            </Text>
            {price !== undefined && <Text variant="label">{`${price} ${strings.perMonth}`}</Text>}
            <Text variant="secondary" color="mutedText">
              {strings.dailyAiLimit(DAILY_AI_LIMITS[plan])}
            </Text>
          </Stack>
          <Illustration name={illustration} size={80} />
        </Row>
        <Divider />
        <Stack gap="xs">
          <Row justify="space-between" wrap>
            <Text variant="label">{dateText}</Text>
            {status !== 'active' && <Badge tone={tone} label={strings.daysLeft(remainingDayCount)} />}
          </Row>
          <Text variant="secondary" color="mutedText">
            {strings.statusMessages[status]}
          </Text>
        </Stack>
      </Stack>
    </Card>
  );
}
