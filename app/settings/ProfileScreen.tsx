import { ProgressSummary } from '@/app/progress/ProgressSummary';
import { WeekCard } from '@/app/progress/WeekCard';
import { SubscriptionBanner } from '@/app/subscription/SubscriptionBanner';
import { QuotaCard } from '@/components/tutor/QuotaCard';
import { Columns, Screen } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { LearningSection } from './LearningSection';
import { ProfileMenu } from './ProfileMenu';
import { ProfileSummary } from './ProfileSummary';

export function ProfileScreen() {
  const strings = useDictionary(settingsDictionary);
  const { isMedium } = useLayout();

  return (
    <Screen title={strings.profile} width="full">
      <ProfileSummary />
      <SubscriptionBanner position="top" />
      <Columns
        first={isMedium ? <ProgressSummary /> : <WeekCard />}
        second={
          <>
            <QuotaCard />
            <ProfileMenu />
            <LearningSection />
          </>
        }
      />
    </Screen>
  );
}
