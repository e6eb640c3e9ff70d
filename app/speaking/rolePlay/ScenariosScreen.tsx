import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Screen, SectionHeader } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { LEVELS } from '@/domain/level';
import { scenarioSchema, type Scenario } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { CardGrid } from '../CardGrid';
import { MissingPromptsScreen, ModeGate } from '../modes/ModeGate';
import { UnlockBadge } from '../modes/unlockViews';
import { ScenarioCard } from './ScenarioCard';

function ScenarioSection({ title, scenarios }: { title: string; scenarios: Scenario[] }) {
  const { isMedium } = useLayout();
  if (scenarios.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <CardGrid columnCount={isMedium ? 3 : 1}>
        {scenarios.map((scenario) => (
          <ScenarioCard key={scenario.id} scenario={scenario} />
        ))}
      </CardGrid>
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
      width="wide"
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
