import { randomUUID } from 'expo-crypto';

import { Button, Illustration, Screen, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { getPhraseMode, type Phrase } from '@/domain/speaking/phrases';
import { scorePhraseCallable } from '@/domain/speaking/speakingCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';

import { MODE_ILLUSTRATIONS } from '../modes/modeAppearance';
import { UnlockBadge, UnlockNotice } from '../modes/unlockViews';
import { useAutoplay } from '../playback/PlaybackProvider';
import { RecordBar } from '../recorder/RecordBar';
import { useSubmission } from '../recorder/useSubmission';
import { PhraseCard } from './PhraseCard';
import { PhraseResult } from './PhraseResult';

/** One word or sentence, which the learner may record any number of times. */
export function PhraseExercise({ phrase, onNext }: { phrase: Phrase; onNext(): void }) {
  const strings = useDictionary(speakingDictionary);
  const { functions } = useServices();
  const submission = useSubmission();
  const { sourceType, sourceId, text } = phrase;
  const { session } = submission;
  const mode = getPhraseMode(sourceType);
  useAutoplay(phrase);

  function submitRecording(audioBase64: string): void {
    const sessionId = randomUUID();
    const request = { sessionId, turnId: sessionId, sourceType, sourceId, text, audioBase64 };
    submission.submit(() => functions.call(scorePhraseCallable, request));
  }

  const nextButton = (
    <Button variant="text" label={session ? strings.next[mode] : strings.skip} onPress={onNext} />
  );
  return (
    <Screen
      title={strings.modes[mode].title}
      width="narrow"
      headerTrailing={<UnlockBadge mode={mode} />}
      footer={<RecordBar submission={submission} onRecorded={submitRecording} trailing={nextButton} />}
    >
      <UnlockNotice mode={mode} />
      {session ? (
        <PhraseResult key={session.id} session={session} phrase={phrase} />
      ) : (
        <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
          <Stack gap="sm" align="center">
            <Illustration name={MODE_ILLUSTRATIONS[mode]} size={72} />
            <Text variant="label" color="mutedText" align="center">
              {strings.instructions[mode]}
            </Text>
          </Stack>
          <PhraseCard phrase={phrase} />
        </Stack>
      )}
    </Screen>
  );
}
