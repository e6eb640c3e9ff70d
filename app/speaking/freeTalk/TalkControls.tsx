import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button, Notice, useLeaveGuard } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { findUnconfirmedTurn } from '@/domain/speaking/freeTalk';
import type { SpeakingSession } from '@/domain/speaking/session';
import { transcribeTalkCallable } from '@/domain/speaking/speakingCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';

import { usePlayback } from '../playback/PlaybackProvider';
import { RecordBar } from '../recorder/RecordBar';
import { useSubmission } from '../recorder/useSubmission';
import { TranscriptForm } from './TranscriptForm';
import { useRemainingSec } from './TalkTimer';

interface TalkControlsProps {
  topicId: string;
  sessionId: string;
  session: SpeakingSession | null;
  onEnd(): void;
}

/** The learner's next action in a free talk: to record, to confirm the transcript, or to see the summary. */
export function TalkControls({ topicId, sessionId, session, onEnd }: TalkControlsProps) {
  const strings = useDictionary(speakingDictionary);
  const { cancel } = useDictionary(commonDictionary);
  const { functions } = useServices();
  const submission = useSubmission(session);
  const { isSuspended: isMicrophoneOpen } = usePlayback();
  const remainingSec = useRemainingSec(session);
  const [discardedTurnId, setDiscardedTurnId] = useState<string | null>(null);
  // The correction is kept here, so that it outlasts a cancelled "Record again".
  const [correction, setCorrection] = useState<{ turnId: string; text: string } | null>(null);
  const unconfirmedTurn = findUnconfirmedTurn(session?.turns ?? []);
  // A recording that the deadline cuts off is still sent, and can be retried.
  const isTimeUp = remainingSec === 0 && !isMicrophoneOpen && !submission.hasUnsentRecording;
  const correctedText = correction && correction.turnId === unconfirmedTurn?.id ? correction.text : null;
  useLeaveGuard(correctedText !== null, { ...strings.discardCorrectionDialog, isDestructive: true });

  function submitRecording(audioBase64: string): void {
    const turnId = randomUUID();
    const request = { sessionId, turnId, sourceId: topicId, audioBase64 };
    submission.submit({ turnId, sendRequest: () => functions.call(transcribeTalkCallable, request) });
  }

  if (unconfirmedTurn && (unconfirmedTurn.id !== discardedTurnId || isTimeUp)) {
    const onRecordAgain = isTimeUp ? undefined : () => setDiscardedTurnId(unconfirmedTurn.id);
    return (
      <TranscriptForm
        key={unconfirmedTurn.id}
        sessionId={sessionId}
        turn={unconfirmedTurn}
        text={correctedText ?? unconfirmedTurn.text}
        onChangeText={(text) => setCorrection({ turnId: unconfirmedTurn.id, text })}
        onRecordAgain={onRecordAgain}
      />
    );
  }
  if (session?.isFinished || isTimeUp) {
    return (
      <>
        {!session?.isFinished && <Notice tone="gold" message={strings.timeUp} />}
        <Button label={strings.seeSummary} onPress={onEnd} />
      </>
    );
  }
  return (
    <RecordBar
      submission={submission}
      isUnitHeld={session !== null}
      remainingSec={remainingSec}
      onRecorded={submitRecording}
      leading={
        unconfirmedTurn && <Button variant="text" label={cancel} onPress={() => setDiscardedTurnId(null)} />
      }
      trailing={session && <Button variant="text" label={strings.endTalk} onPress={onEnd} />}
    />
  );
}
