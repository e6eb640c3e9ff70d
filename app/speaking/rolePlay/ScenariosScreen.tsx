import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Badge, ListCard, ListRow, Screen, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { LEVELS } from '@/domain/level';
import { scenarioSchema, type Scenario } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { MissingPromptsScreen, ModeGate } from '../modes/ModeGate';
import { UnlockBadge } from '../modes/unlockViews';

function ScenarioSection({ title, scenarios }: { title: string; scenarios: Scenario[] }) {
  const navigation = useNavigation();
  const { levels } = useDictionary(commonDictionary);
  const isEnglish = useLanguage() === 'en';
  if (scenarios.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {scenarios.map((scenario) => (
          <ListRow
            key={scenario.id}
            illustration={scenario.picture}
            title={scenario.title}
            subtitle={isEnglish ? scenario.goal : scenario.goalZh}
            trailing={<Badge tone="neutral" label={levels[scenario.level]} />}
            hasChevron={false}
            onPress={() =>
              navigation.navigate('RolePlay', { scenarioId: scenario.id, sessionId: randomUUID() })
            }
          />
        ))}
      </ListCard>
    </>
  );
}

function ScenarioList() {
  const strings = useDictionary(speakingDictionary);
  const { level } = useProfile();
  const resource = useTutorPrompts('scenario', null, scenarioSchema);
  const scenarios = LEVELS.flatMap(
    (name) => resource.data?.filter((scenario) => scenario.level === name) ?? [],
  );
  if (scenarios.length === 0) return <MissingPromptsScreen mode="roleplay" resource={resource} />;

  return (
    <Screen
      title={strings.modes.roleplay.title}
      width="narrow"
      headerTrailing={<UnlockBadge mode="roleplay" />}
    >
      <TutorNotice />
      <ScenarioSection
        title={strings.yourLevel}
        scenarios={scenarios.filter((scenario) => scenario.level === level)}
      />
      <ScenarioSection
        title={strings.otherLevels}
        scenarios={scenarios.filter((scenario) => scenario.level !== level)}
      />
    </Screen>
  );
}

export function ScenariosScreen() {
  return (
    <ModeGate mode="roleplay">
      <ScenarioList />
    </ModeGate>
  );
}
