import type { StaticScreenProps } from '@react-navigation/native';

import { ErrorState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii } from '@/constants/layout';
import { isSubscriber } from '@/domain/subscription/getStanding';

import { isPaidFeature, type PaidFeature } from './OfferHeadline';
import { Paywall } from './Paywall';
import { SubscriberOverview } from './SubscriberOverview';
import { useStanding } from './useStanding';
import { useStoreActions } from './useStoreActions';

export function SubscriptionScreen({ route }: StaticScreenProps<{ feature?: PaidFeature } | undefined>) {
  const { data: standing, error, refetch } = useStanding();
  const store = useStoreActions();
  // A URL can carry any text as `feature`.
  const feature = route.params?.feature;

  if (standing && isSubscriber(standing)) return <SubscriberOverview standing={standing} store={store} />;
  if (standing) {
    return (
      <Paywall standing={standing} feature={isPaidFeature(feature) ? feature : undefined} store={store} />
    );
  }
  return (
    <Screen header="close" width="narrow">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonGroup>
          <Skeleton width="60%" height={32} />
          <Skeleton width="80%" />
          <Skeleton height={124} radius={radii.card} />
          <Skeleton height={192} radius={radii.card} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
