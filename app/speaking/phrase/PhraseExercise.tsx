import { randomUUID } from 'expo-crypto';

import { Button, Illustration, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { getPhraseMode, type Phrase } from '@/domain/speaking/phrases';
import { scorePhraseCallable } from '@/domain/speaking/speakingCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useRuntime';

import { MODE_ILLUSTRATIONS } from '../modes/modeAppearance';
import { UnlockBadge, UnlockNotice } from '../modes/unlockViews';
import { useAutoplay } from '../playback/PlaybackProvider';
import { PracticeScreen, usePracticeLayout } from '../PracticeScreen';
import { RecordBar } from '../recorder/RecordBar';
import { useSubmission } from '../recorder/useSubmission';
import { PhraseCard } from './PhraseCard';
import { PhraseResult } from './PhraseResult';
import { RoundList, type Round } from './RoundList';

/** On a shorter screen, the illustration would push the card under the controls. */
const MIN_ILLUSTRATED_HEIGHT = 640;

function PhrasePrompt({ phrase }: { phrase: Phrase }) {
  const { instructions } = useDictionary(speakingDictionary);
  const { height } = useLayout();
  const mode = getPhraseMode(phrase.sourceType);
  return (
    <Stack gap="lg" justify="center" style={{ flexGrow: 1 }}>
      <Stack gap="sm" align="center">
        {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration name={MODE_ILLUSTRATIONS[mode]} size={72} />}
        <Text variant="label" color="mutedText" align="center">
          {instructions[mode]}
        </Text>
      </Stack>
      <PhraseCard phrase={phrase} />
    </Stack>
  );
}

/** One word or sentence, which the learner may record any number of times. */
export function PhraseExercise({ phrase, round }: { phrase: Phrase; round: Round }) {
  const strings = useDictionary(speakingDictionary);
  const { functions } = useServices();
  const { isMedium } = useLayout();
  const layout = usePracticeLayout();
  const submission = useSubmission();
  const { sourceType, sourceId, text } = phrase;
  const { session } = submission;
  const mode = getPhraseMode(sourceType);
  useAutoplay(phrase);

  function submitRecording(audioBase64: string): void {
    const turnId = randomUUID();
    const request = { sessionId: turnId, turnId, sourceType, sourceId, text, audioBase64 };
    submission.submit({ turnId, sendRequest: () => functions.call(scorePhraseCallable, request) });
  }

  async function selectPhrase(phraseIndex: number): Promise<void> {
    if (await submission.confirmDiscard()) round.onSelect(phraseIndex);
  }

  const nextButton = (
    <Button
      variant="text"
      label={session ? strings.next[mode] : strings.skip}
      onPress={() => selectPhrase(round.currentIndex + 1)}
    />
  );
  return (
    <PracticeScreen
      title={strings.modes[mode].title}
      headerTrailing={<UnlockBadge mode={mode} />}
      controls={<RecordBar submission={submission} onRecorded={submitRecording} trailing={nextButton} />}
      sidePane={<RoundList {...round} onSelect={selectPhrase} pageSize={8} />}
    >
      <UnlockNotice mode={mode} />
      {session ? (
        <PhraseResult key={session.id} session={session} phrase={phrase} />
      ) : (
        <PhrasePrompt phrase={phrase} />
      )}
      {isMedium && layout === 'column' && <RoundList {...round} onSelect={selectPhrase} pageSize={4} />}
    </PracticeScreen>
  );
}
