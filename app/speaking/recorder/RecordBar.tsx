import { use, useEffect, type ReactNode } from 'react';

import { useCanRequestTutor } from '@/components/tutor/TutorNotice';
import { Notice, Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';
import { HAS_KEYBOARD_SHORTCUTS, useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';

import { usePlayback } from '../playback/PlaybackProvider';
import { usePracticeLayout } from '../PracticeScreen';
import { LevelMeter } from './LevelMeter';
import { ReportDenialContext } from './MicrophoneGate';
import { RecordButton } from './RecordButton';
import { SubmissionNotice } from './SubmissionNotice';
import { useRecorder } from './useRecorder';
import type { Submission } from './useSubmission';

interface RecordBarProps {
  submission: Submission;
  onRecorded(audioBase64: string): void;
  /** True in a conversation that has already taken its quota unit. */
  isUnitHeld?: boolean;
  /** The recording also ends when this reaches zero. */
  remainingSec?: number;
  /** Buttons beside the microphone. They are hidden while it is busy. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function RecordBar(props: RecordBarProps) {
  const { submission, onRecorded, isUnitHeld = false, remainingSec = Infinity, leading, trailing } = props;
  const strings = useDictionary(speakingDictionary);
  const { phase, levels, durationSec, problem, start, stop } = useRecorder();
  const { setIsSuspended } = usePlayback();
  const { playSelection } = useHaptics();
  const onDenied = use(ReportDenialContext);
  const canRecord = useCanRequestTutor(isUnitHeld) && remainingSec > 0;
  const isShortcutShown = usePracticeLayout() === 'panes' && HAS_KEYBOARD_SHORTCUTS;
  const isRecording = phase === 'recording';
  const isMicrophoneOpen = phase !== 'idle';
  const isIdle = !isMicrophoneOpen && !submission.isPending;

  useEffect(() => {
    if (!isMicrophoneOpen) return;
    setIsSuspended(true);
    return () => setIsSuspended(false);
  }, [isMicrophoneOpen, setIsSuspended]);

  useEffect(() => {
    if (remainingSec <= 0) stop();
  }, [remainingSec, stop]);

  function toggleRecording(): void {
    playSelection();
    if (isRecording) stop();
    else void start({ onRecorded, onDenied });
  }

  useKeyboardShortcuts(isRecording || (isIdle && canRecord) ? { Space: toggleRecording } : {});

  function getHint(): string {
    if (submission.isPending) return strings.scoring;
    if (submission.rejectionReason) return strings.rejectionAdvice[submission.rejectionReason];
    const hint = submission.session?.isFinished ? strings.recordAgainHint : strings.recordHint;
    return isShortcutShown ? strings.withShortcut(hint) : hint;
  }

  return (
    <Stack gap="sm">
      {isIdle && problem && <Notice tone="error" message={strings.recorderProblems[problem]} />}
      {isIdle && <SubmissionNotice submission={submission} isUnitHeld={isUnitHeld} />}
      {isRecording ? (
        <LevelMeter levels={levels} durationSec={durationSec} />
      ) : (
        canRecord && (
          <Text variant="secondary" color="mutedText" align="center">
            {getHint()}
          </Text>
        )
      )}
      <Row>
        <Row flex={1}>{isIdle && leading}</Row>
        <RecordButton
          isRecording={isRecording}
          isBusy={!isIdle && !isRecording}
          isDisabled={isIdle && !canRecord}
          onPress={toggleRecording}
        />
        <Row flex={1} justify="flex-end">
          {isIdle && trailing}
        </Row>
      </Row>
    </Stack>
  );
}
