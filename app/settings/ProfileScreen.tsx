import { ProgressSummary } from '@/app/progress/ProgressSummary';
import { WeekCard } from '@/app/progress/WeekCard';
import { SubscriptionBanner } from '@/app/subscription/SubscriptionBanner';
import { Columns, Screen } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { AiQuotaCard } from './AiQuotaCard';
import { LearningSection } from './LearningSection';
import { ProfileMenu } from './ProfileMenu';
import { ProfileSummary } from './ProfileSummary';

export function ProfileScreen() {
  const strings = useDictionary(settingsDictionary);
  const { isMedium } = useLayout();
  const { hasAccess, subscription } = useAccess();

  return (
    <Screen title={strings.profile} width="full">
      <ProfileSummary />
      <SubscriptionBanner position="top" />
      <Columns
        first={isMedium ? <ProgressSummary /> : <WeekCard />}
        second={
          <>
            {hasAccess && subscription && <AiQuotaCard plan={subscription.plan} />}
            <ProfileMenu />
            <LearningSection />
          </>
        }
      />
    </Screen>
  );
}
