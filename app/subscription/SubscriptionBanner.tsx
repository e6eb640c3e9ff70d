import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow, Text } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import { spacing } from '@/constants/layout';
import { toneColors } from '@/constants/theme';
import { isSubscriber, type OfferStanding, type SubscriberStanding } from '@/domain/subscription/getStanding';
import { TRIAL_DAY_COUNT } from '@/domain/subscription/subscription';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

import { statusAppearances } from './statusAppearance';
import { useStanding } from './useStanding';

function OfferBanner({ standing, onPress }: { standing: OfferStanding; onPress: () => void }) {
  const { banner, offerMessage } = useDictionary(subscriptionDictionary);
  const isExpired = standing.status === 'expired';
  const offerTitle = standing.isTrialAvailable ? banner.trialTitle(TRIAL_DAY_COUNT) : banner.subscribeTitle;
  return (
    <Card variant="list" tone="gold">
      <ListRow
        illustration={isExpired ? 'locked' : 'wrapped-gift'}
        title={isExpired ? banner.expiredTitle : offerTitle}
        subtitle={isExpired ? banner.expiredMessage : offerMessage}
        onPress={onPress}
      />
    </Card>
  );
}

function StatusBanner({ standing, onPress }: { standing: SubscriberStanding; onPress: () => void }) {
  const { status, plan, accessEndsAt, remainingDayCount } = standing;
  const { banner, daysLeft } = useDictionary(subscriptionDictionary);
  const { plans } = useDictionary(commonDictionary);
  const date = useFormatters().formatMonthDay(accessEndsAt);
  const { tone, icon } = statusAppearances[status];
  const isPastDue = status === 'past_due';
  const messages = {
    trialing: banner.trialing(date, daysLeft(remainingDayCount)),
    active: banner.active(plans[plan], date),
    past_due: banner.past_due(date),
    canceled: banner.canceled(date),
  };

  return (
    <Card tone={isPastDue ? 'error' : undefined} onPress={onPress} style={styles.card}>
      <Icon name={icon} color={toneColors[tone].text} />
      <Text variant="secondary" color={isPastDue ? 'text' : 'mutedText'} style={styles.message}>
        {messages[status]}
      </Text>
      <Text variant="secondary" font="bold" color="accent">
        {banner.manage}
      </Text>
    </Card>
  );
}

/** Shows at the `top` of Home when the user has to act to get or keep access, and else at the `bottom`. */
export function SubscriptionBanner({ position }: { position: 'top' | 'bottom' }) {
  const navigation = useNavigation();
  const standing = useStanding().data;
  if (!standing) return null;

  const isActionNeeded = !isSubscriber(standing) || standing.status === 'past_due';
  if (position !== (isActionNeeded ? 'top' : 'bottom')) return null;

  const openSubscription = () => navigation.navigate('Subscription');
  return isSubscriber(standing) ? (
    <StatusBanner standing={standing} onPress={openSubscription} />
  ) : (
    <OfferBanner standing={standing} onPress={openSubscription} />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  message: { flex: 1 },
});
