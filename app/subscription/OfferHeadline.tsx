import { Illustration, Row, Stack, Text } from '@/components/ui';
import { subscriptionDictionary } from '@/constants/i18n/subscription';
import type { OfferStanding } from '@/domain/subscription/getStanding';
import { TRIAL_DAY_COUNT } from '@/domain/subscription/subscription';
import { useDictionary } from '@/hooks/useDictionary';

const featureIllustrations = {
  lesson: 'clapper-board',
  download: 'inbox-tray',
  theme: 'globe-showing-asia-australia',
  ebook: 'open-book',
  game: 'puzzle-piece',
  exam: 'memo',
  tutor: 'robot',
} as const;

export type PaidFeature = keyof typeof featureIllustrations;

export function isPaidFeature(name: string | undefined): name is PaidFeature {
  return name !== undefined && Object.hasOwn(featureIllustrations, name);
}

/** Names the `feature` that the user just tried, or else the offer. */
export function OfferHeadline({ standing, feature }: { standing: OfferStanding; feature?: PaidFeature }) {
  const strings = useDictionary(subscriptionDictionary);
  const { status, isTrialAvailable } = standing;

  function getHeadline(): string {
    if (feature) return strings.headlines[feature];
    if (isTrialAvailable) return strings.trialHeadline(TRIAL_DAY_COUNT);
    return status === 'expired' ? strings.returningHeadline : strings.subscribeHeadline;
  }

  return (
    <Row gap="md">
      <Stack gap="xs" flex={1}>
        <Text role="heading" variant="title">
          {getHeadline()}
        </Text>
        <Text variant="secondary" color="mutedText">
          {feature && isTrialAvailable ? strings.trialOfferMessage(TRIAL_DAY_COUNT) : strings.offerMessage}
        </Text>
      </Stack>
      <Illustration name={feature ? featureIllustrations[feature] : 'books'} size={72} />
    </Row>
  );
}
