import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { View } from 'react-native';

import { RecordGate } from '@/components/tutor/RecordGate';
import { Button, Notice, ProgressBar, Stack } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { createStepTurn, findStep, getReplyCountRange } from '@/domain/speaking/rolePlay';
import { listLearnerTurns } from '@/domain/speaking/session';
import { scoreReplyCallable } from '@/domain/speaking/speakingCallables';
import { scenarioSchema, type Scenario, type ScenarioStep } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useRuntime';

import { SceneCard } from '../conversation/SceneCard';
import { TurnList } from '../conversation/TurnList';
import { useConversation } from '../conversation/useConversation';
import { ModeGate } from '../modes/ModeGate';
import { RecordingTips } from '../modes/RecordingTips';
import { UnlockNotice } from '../modes/unlockViews';
import { PracticeScreen, usePracticeLayout } from '../PracticeScreen';
import { RecordBar } from '../recorder/RecordBar';
import { useSubmission } from '../recorder/useSubmission';
import { useSourceDocument } from '../useSourceDocument';
import { ReplyChoices } from './ReplyChoices';

type RolePlayParams = { scenarioId: string; sessionId: string };

interface RolePlayProps {
  scenario: Scenario;
  firstStep: ScenarioStep;
  sessionId: string;
}

function RolePlay({ scenario, firstStep, sessionId }: RolePlayProps) {
  const strings = useDictionary(speakingDictionary);
  const { functions } = useServices();
  const { session, turns, scrollRef, showLatestTurn, openSummary } = useConversation(
    sessionId,
    createStepTurn(firstStep),
  );
  const submission = useSubmission(session);
  const hasSidePane = usePracticeLayout() === 'panes';
  const goal = useLanguage() === 'en' ? scenario.goal : scenario.goalZh;
  const step = session?.isFinished ? undefined : findStep(scenario.steps, session?.stepName ?? null);
  const replyCount = listLearnerTurns(turns).length;
  const remainingCount = step ? getReplyCountRange(scenario.steps, step).max : 0;

  function submitRecording(stepName: string, audioBase64: string): void {
    const turnId = randomUUID();
    const request = { sessionId, turnId, sourceId: scenario.id, stepName, audioBase64 };
    submission.submit({ turnId, sendRequest: () => functions.call(scoreReplyCallable, request) });
  }

  const goalNotice = <Notice icon="flag" message={strings.goal(goal)} />;
  const controls = step ? (
    <RecordBar
      submission={submission}
      isUnitHeld={session !== null}
      onRecorded={(audioBase64) => submitRecording(step.name, audioBase64)}
    />
  ) : (
    <Button label={strings.seeSummary} onPress={openSummary} />
  );

  return (
    <PracticeScreen
      title={hasSidePane ? strings.modes.roleplay.title : scenario.title}
      subtitle={hasSidePane ? undefined : scenario.character}
      scrollRef={scrollRef}
      toolbar={
        <ProgressBar value={replyCount / (replyCount + remainingCount)} label={strings.replyProgress} />
      }
      controls={<Stack onLayout={showLatestTurn}>{controls}</Stack>}
      sidePane={
        <>
          <SceneCard picture={scenario.picture} title={scenario.title} subtitle={scenario.character}>
            {goalNotice}
          </SceneCard>
          <RecordingTips />
        </>
      }
    >
      {!hasSidePane && goalNotice}
      <TurnList turns={turns} picture={scenario.picture} />
      {step && (
        <View style={{ marginTop: 'auto' }} onLayout={showLatestTurn}>
          <ReplyChoices key={step.name} step={step} />
        </View>
      )}
      <UnlockNotice mode="roleplay" />
    </PracticeScreen>
  );
}

function ScenarioLoader({ scenarioId, sessionId }: RolePlayParams) {
  const { title } = useDictionary(speakingDictionary).modes.roleplay;
  return (
    <RecordGate title={title} resource={useSourceDocument('tutorPrompts', scenarioId, scenarioSchema)}>
      {(scenario) =>
        scenario.steps[0] && (
          <RolePlay scenario={scenario} firstStep={scenario.steps[0]} sessionId={sessionId} />
        )
      }
    </RecordGate>
  );
}

export function RolePlayScreen({ route }: StaticScreenProps<RolePlayParams>) {
  return (
    <ModeGate mode="roleplay">
      <ScenarioLoader {...route.params} />
    </ModeGate>
  );
}
