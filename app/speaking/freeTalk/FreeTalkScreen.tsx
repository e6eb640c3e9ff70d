import type { StaticScreenProps } from '@react-navigation/native';

import { RecordGate } from '@/components/tutor/RecordGate';
import { Illustration, Stack } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import { listConfirmedTurns } from '@/domain/speaking/freeTalk';
import { createTutorTurn } from '@/domain/speaking/session';
import { topicSchema, type Topic } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

import { SceneCard } from '../conversation/SceneCard';
import { TurnList } from '../conversation/TurnList';
import { useConversation } from '../conversation/useConversation';
import { ModeGate } from '../modes/ModeGate';
import { RecordingTips } from '../modes/RecordingTips';
import { PracticeScreen, usePracticeLayout } from '../PracticeScreen';
import { useSourceDocument } from '../useSourceDocument';
import { TalkControls } from './TalkControls';
import { TalkTimer } from './TalkTimer';
import { TopicIdeas } from './TopicIdeas';

type FreeTalkParams = { topicId: string; sessionId: string };

function FreeTalk({ topic, sessionId }: { topic: Topic; sessionId: string }) {
  const strings = useDictionary(speakingDictionary);
  const hasSidePane = usePracticeLayout() === 'panes';
  const { session, turns, scrollRef, showLatestTurn, openSummary } = useConversation(
    sessionId,
    createTutorTurn(topic.opening),
  );

  return (
    <PracticeScreen
      title={hasSidePane ? strings.modes.free.title : topic.title}
      scrollRef={scrollRef}
      headerTrailing={!session?.isFinished && <TalkTimer session={session} />}
      controls={
        <Stack gap="sm" onLayout={showLatestTurn}>
          <TalkControls topicId={topic.id} sessionId={sessionId} session={session} onEnd={openSummary} />
        </Stack>
      }
      sidePane={
        <>
          <SceneCard picture={topic.picture} title={topic.title} subtitle={topic.titleZh}>
            <TopicIdeas topic={topic} />
          </SceneCard>
          <RecordingTips />
        </>
      }
    >
      {!hasSidePane && (
        <Stack gap="sm" align="center" style={{ paddingVertical: spacing.md }}>
          <Illustration name={topic.picture} size={72} />
          <TopicIdeas topic={topic} />
        </Stack>
      )}
      <TurnList turns={listConfirmedTurns(turns)} picture="robot" />
    </PracticeScreen>
  );
}

function TopicLoader({ topicId, sessionId }: FreeTalkParams) {
  const { title } = useDictionary(speakingDictionary).modes.free;
  return (
    <RecordGate title={title} resource={useSourceDocument('tutorPrompts', topicId, topicSchema)}>
      {(topic) => <FreeTalk topic={topic} sessionId={sessionId} />}
    </RecordGate>
  );
}

export function FreeTalkScreen({ route }: StaticScreenProps<FreeTalkParams>) {
  return (
    <ModeGate mode="free">
      <TopicLoader {...route.params} />
    </ModeGate>
  );
}
