import { TutorNotice } from '@/components/tutor/TutorNotice';
import { Grid, Screen, SectionHeader } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { LEVELS } from '@/domain/level';
import { scenarioSchema, type Scenario } from '@/domain/speaking/speakingPrompts';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { MissingPromptsScreen, ModeGate } from '../modes/ModeGate';
import { UnlockBadge } from '../modes/unlockViews';
import { ScenarioCard } from './ScenarioCard';

const MIN_CARD_WIDTH = 240;

function ScenarioSection({ title, scenarios }: { title: string; scenarios: Scenario[] }) {
  const columnCount = Math.min(3, useColumnCount(MIN_CARD_WIDTH));
  if (scenarios.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <Grid columnCount={columnCount} gap="md">
        {scenarios.map((scenario) => (
          <ScenarioCard key={scenario.id} scenario={scenario} />
        ))}
      </Grid>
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
      width="full"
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
