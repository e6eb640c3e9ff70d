import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { ResourceView } from '@/components/ResourceView';
import { CardsSkeleton } from '@/components/tutor/CardsSkeleton';
import { TutorGate } from '@/components/tutor/TutorGate';
import { EmptyState, Screen } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import { orderTranslationPrompts } from '@/domain/writing/orderTranslationPrompts';
import { translationPromptSchema, type TranslationPrompt } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';
import { useTutorPrompts } from '@/hooks/useTutorPrompts';

import { useRecentAttempts } from './RecentTranslations';
import { TranslationExercise } from './TranslationExercise';

const skeleton = <CardsSkeleton heights={[150, 140]} />;

/** Fixes the order when it mounts, so that a new attempt does not reorder the round under the learner. */
function TranslationRound({ initialPrompts }: { initialPrompts: TranslationPrompt[] }) {
  const [prompts] = useState(initialPrompts);
  const [stepIndex, setStepIndex] = useState(0);
  const prompt = prompts[stepIndex % prompts.length];
  return (
    prompt && (
      <TranslationExercise key={stepIndex} prompt={prompt} onNext={() => setStepIndex(stepIndex + 1)} />
    )
  );
}

function TranslationLoader({ focus }: { focus: string | undefined }) {
  const strings = useDictionary(translationDictionary);
  const prompts = useTutorPrompts('translation', useProfile().level ?? 'beginner', translationPromptSchema);
  const attempts = useRecentAttempts();

  if (prompts.data?.length && (attempts.data || attempts.error)) {
    const recentPromptIds = (attempts.data ?? []).map(({ promptId }) => promptId);
    return (
      <TranslationRound initialPrompts={orderTranslationPrompts(prompts.data, recentPromptIds, focus)} />
    );
  }
  return (
    <Screen title={strings.title} width="full">
      <ResourceView resource={prompts} skeleton={skeleton}>
        {({ length }) =>
          length > 0 ? skeleton : <EmptyState title={strings.emptyTitle} message={strings.emptyMessage} />
        }
      </ResourceView>
    </Screen>
  );
}

export function TranslateScreen({ route }: StaticScreenProps<{ focus?: string } | undefined>) {
  return (
    <TutorGate title={useDictionary(translationDictionary).title} skeleton={skeleton}>
      <TranslationLoader focus={route.params?.focus} />
    </TutorGate>
  );
}
