import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { countWords } from '@/domain/writing/countWords';
import type { EssayDraft } from '@/domain/writing/essay';
import { useSession } from '@/hooks/useSession';

/** Saves drafts through the write queue, so writing needs no connection. */
export function useEssayDrafts() {
  const navigation = useNavigation();
  const { records } = useSession();

  function saveDraft(essayId: string, draft: EssayDraft): void {
    records.saveRecord('essays', essayId, { ...draft, wordCount: countWords(draft.text) });
  }

  function openNewDraft(draft: EssayDraft): void {
    const essayId = randomUUID();
    saveDraft(essayId, draft);
    navigation.navigate('Essay', { essayId });
  }

  return { saveDraft, openNewDraft };
}
