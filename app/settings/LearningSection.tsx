import { GoalOptions } from '@/components/GoalOptions';
import { LevelOptions } from '@/components/LevelOptions';
import { commonDictionary } from '@/constants/i18n/common';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

import { SettingsSection } from './SettingsSection';
import { SheetRow } from './SheetRow';

export function LearningSection() {
  const strings = useDictionary(settingsDictionary);
  const { levels, goals } = useDictionary(commonDictionary);
  const { records } = useSession();
  const profile = useProfile();

  return (
    <SettingsSection title={strings.learning}>
      <SheetRow
        icon="stats-chart-outline"
        title={strings.level}
        value={profile.level ? levels[profile.level] : ''}
      >
        {(closeSheet) => (
          <LevelOptions
            value={profile.level}
            onChange={(level) => {
              records.savePreferences({ level });
              closeSheet();
            }}
          />
        )}
      </SheetRow>
      <SheetRow icon="flag-outline" title={strings.goal} value={profile.goal ? goals[profile.goal] : ''}>
        {(closeSheet) => (
          <GoalOptions
            value={profile.goal}
            onChange={(goal) => {
              records.savePreferences({ goal });
              closeSheet();
            }}
          />
        )}
      </SheetRow>
    </SettingsSection>
  );
}
