import type { StaticScreenProps } from '@react-navigation/native';

import { RecordGate } from '@/components/tutor/RecordGate';
import { Illustration, Screen, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { spacing } from '@/constants/layout';
import { listConfirmedTurns } from '@/domain/speaking/freeTalk';
import { createTutorTurn } from '@/domain/speaking/session';
import { topicSchema, type Topic } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

import { TurnList } from '../conversation/TurnList';
import { useConversation } from '../conversation/useConversation';
import { ModeGate } from '../modes/ModeGate';
import { useSourceDocument } from '../useSourceDocument';
import { TalkControls } from './TalkControls';
import { TalkTimer } from './TalkTimer';

type FreeTalkParams = { topicId: string; sessionId: string };

function FreeTalk({ topic, sessionId }: { topic: Topic; sessionId: string }) {
  const strings = useDictionary(speakingDictionary);
  const { session, turns, scrollRef, showLatestTurn, openSummary } = useConversation(
    sessionId,
    createTutorTurn(topic.opening),
  );

  return (
    <Screen
      title={topic.title}
      width="narrow"
      scrollRef={scrollRef}
      headerTrailing={!session?.isFinished && <TalkTimer session={session} />}
      footer={
        <Stack gap="sm" onLayout={showLatestTurn}>
          <TalkControls topicId={topic.id} sessionId={sessionId} session={session} onEnd={openSummary} />
        </Stack>
      }
    >
      <Stack gap="sm" align="center" style={{ paddingVertical: spacing.md }}>
        <Illustration name={topic.picture} size={72} />
        <Text variant="caption" color="mutedText" align="center">
          {strings.talkNote}
        </Text>
      </Stack>
      <TurnList turns={listConfirmedTurns(turns)} picture="robot" />
    </Screen>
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
