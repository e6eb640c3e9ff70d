import { useMutation, useQueryClient } from '@tanstack/react-query';

import { TutorNotice, useCanRequestTutor } from '@/components/tutor/TutorNotice';
import { Button, Row, Stack, TextField } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { findTranscriptProblem } from '@/domain/speaking/freeTalk';
import { getSessionPath, type LearnerTurn } from '@/domain/speaking/session';
import { confirmTranscriptCallable } from '@/domain/speaking/speakingCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';
import { cacheDocument } from '@/services/cache/cacheUpdates';

import { PlayIconButton } from '../playback/playButtons';

interface TranscriptFormProps {
  sessionId: string;
  turn: LearnerTurn;
  text: string;
  onChangeText(text: string): void;
  /** Absent once the time is up. */
  onRecordAgain?: () => void;
}

/** Lets the learner correct what was recognized before it is checked and answered. */
export function TranscriptForm({ sessionId, turn, text, onChangeText, onRecordAgain }: TranscriptFormProps) {
  const strings = useDictionary(speakingDictionary);
  const { functions } = useServices();
  const queryClient = useQueryClient();
  const canRequest = useCanRequestTutor(true);
  const problem = findTranscriptProblem(text);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => functions.call(confirmTranscriptCallable, { sessionId, turnId: turn.id, text }),
    onSuccess: (session) => cacheDocument(queryClient, getSessionPath(session.userId, sessionId), session),
  });

  return (
    <Stack gap="sm">
      <TutorNotice error={error} isUnitHeld />
      <TextField
        label={strings.transcriptLabel}
        hint={strings.transcriptHint}
        error={problem ? strings.transcriptProblems[problem] : undefined}
        multiline
        autoCorrect={false}
        editable={!isPending}
        value={text}
        onChangeText={onChangeText}
        style={{ minHeight: 72, maxHeight: 120 }}
      />
      <Row>
        <PlayIconButton clip={turn} icon="play" label={strings.myRecording} />
        {onRecordAgain && (
          <Button
            variant="secondary"
            label={strings.recordAgain}
            disabled={isPending}
            onPress={onRecordAgain}
          />
        )}
        <Button
          label={strings.confirmTranscript}
          isLoading={isPending}
          disabled={problem !== null || !canRequest}
          style={{ flex: 1 }}
          onPress={() => mutate()}
        />
      </Row>
    </Stack>
  );
}
