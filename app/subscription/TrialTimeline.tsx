import { View } from 'react-native';

import { Card, Icon, Row, Stack, Text } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { timeDictionary } from '@/constants/i18n/time';
import { radii } from '@/constants/layout';
import { TRIAL_NOTICE_MS } from '@/domain/notifications/planReminders';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

export function TrialTimeline({ trialEndsAt, price }: { trialEndsAt: number; price: string }) {
  const styles = useStyles();
  const strings = useDictionary(subscriptionDictionary);
  const { today } = useDictionary(timeDictionary);
  const { formatMonthDay } = useFormatters();
  const steps = [
    { icon: 'lock-open', date: today, text: strings.trialStartStep },
    {
      icon: 'notifications',
      date: formatMonthDay(trialEndsAt - TRIAL_NOTICE_MS),
      text: strings.trialReminderStep,
    },
    { icon: 'card', date: formatMonthDay(trialEndsAt), text: strings.firstChargeStep(price) },
  ] as const;

  return (
    <Card>
      <Stack>
        {steps.map(({ icon, date, text }) => (
          <Row key={icon} gap="md">
            <View style={styles.marker}>
              <Icon name={icon} size={18} color="goldText" />
            </View>
            <Stack gap="none" flex={1}>
              <Text variant="label">{date}</Text>
              <Text variant="secondary" color="mutedText">
                {text}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.goldTint,
  },
}));
