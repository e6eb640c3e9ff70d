import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { RecordGate } from '@/components/tutor/RecordGate';
import { Button } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { speakingSessionSchema, type SpeakingSession } from '@/domain/speaking/session';
import { useRecord } from '@/hooks/data/useRecord';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

import { MODE_ROUTES } from '../modes/modeAppearance';
import { RecentSessions } from '../modes/RecentSessions';
import { RecordingTips } from '../modes/RecordingTips';
import { PhraseResult } from '../phrase/PhraseResult';
import { PlaybackProvider } from '../playback/PlaybackProvider';
import { PracticeScreen, usePracticeLayout } from '../PracticeScreen';
import { ConversationSummary } from './ConversationSummary';

function SessionDetails({ session }: { session: SpeakingSession }) {
  const navigation = useNavigation();
  const strings = useDictionary(speakingDictionary);
  const { formatMonthDay, formatTime } = useFormatters();
  const { isMedium } = useLayout();
  const layout = usePracticeLayout();
  const { id, mode, sourceId, stepName, createdAt } = session;
  const resumeRolePlay = () =>
    navigation.dispatch(StackActions.replace('RolePlay', { scenarioId: sourceId, sessionId: id }));
  const openMode = () => navigation.dispatch(StackActions.popTo(MODE_ROUTES[mode]));
  const action =
    stepName === null
      ? { label: strings.practiceMore[mode], onPress: openMode }
      : { label: strings.resume, onPress: resumeRolePlay };

  return (
    <PracticeScreen
      title={strings.modes[mode].title}
      subtitle={`${formatMonthDay(createdAt)} ${formatTime(createdAt)}`}
      controls={<Button {...action} />}
      sidePane={
        <>
          <RecentSessions excludedId={id} />
          <RecordingTips />
        </>
      }
    >
      {mode === 'word' || mode === 'repeat' ? (
        <PhraseResult session={session} />
      ) : (
        <ConversationSummary session={session} />
      )}
      {isMedium && layout === 'column' && <RecentSessions excludedId={id} />}
    </PracticeScreen>
  );
}

/** A stored session with its recordings. It needs no subscription. */
export function SessionScreen({ route }: StaticScreenProps<{ sessionId: string }>) {
  const { sessionTitle } = useDictionary(speakingDictionary);
  const resource = useRecord('speakingSessions', route.params.sessionId, speakingSessionSchema);
  return (
    <PlaybackProvider>
      <RecordGate title={sessionTitle} resource={resource}>
        {(session) => <SessionDetails key={session.id} session={session} />}
      </RecordGate>
    </PlaybackProvider>
  );
}
