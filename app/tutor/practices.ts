import { useNavigation } from '@react-navigation/native';

import type { IllustrationName } from '@/components/ui';
import type { PracticeSuggestion } from '@/domain/tutor/suggestPractice';
import { useAccess } from '@/hooks/useAccess';

export const PRACTICE_ILLUSTRATIONS: Record<PracticeSuggestion['type'], IllustrationName> = {
  translation: 'speech-balloon',
  essay: 'fountain-pen',
  speaking: 'studio-microphone',
};

/** Returns a function that opens a practice, or the plans for a user without access. */
export function useOpenPractice(): (practice: PracticeSuggestion) => void {
  const navigation = useNavigation();
  const { state } = useAccess();
  return (practice) => {
    if (state === 'denied') navigation.navigate('Subscription', { feature: 'tutor' });
    else if (practice.type === 'translation')
      navigation.navigate('Translate', practice.focus ? { focus: practice.focus } : undefined);
    else if (practice.type === 'essay') navigation.navigate('EssayPrompts');
    else navigation.navigate('Speaking');
  };
}
