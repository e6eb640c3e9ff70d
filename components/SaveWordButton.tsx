import { IconButton, useDialog, useToast } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { wordsDictionary } from '@/constants/i18n/words';
import type { ReviewCardDraft, WordContent } from '@/domain/review/reviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';
import { useReviewCards, useSavedReviewCard } from '@/hooks/useReviewCards';

interface SaveWordButtonProps {
  draft: ReviewCardDraft & { content: WordContent };
}

/** Adds a word to the review queue, or removes it. Removing a card that has been reviewed asks first. */
export function SaveWordButton({ draft }: SaveWordButtonProps) {
  const strings = useDictionary(wordsDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const { addCards, removeCard } = useReviewCards();
  const savedCard = useSavedReviewCard(draft.content);
  const { playSuccess } = useHaptics();
  const { showToast } = useToast();
  const { confirm } = useDialog();

  function saveWord() {
    addCards([draft]);
    playSuccess();
    showToast(strings.saved, { tone: 'success' });
  }

  async function removeWord(cardId: string, hasBeenReviewed: boolean) {
    const isConfirmed =
      !hasBeenReviewed ||
      (await confirm({
        title: strings.removeTitle(draft.content.term),
        message: strings.removeMessage,
        confirmLabel: commonStrings.delete,
        isDestructive: true,
      }));
    if (isConfirmed) removeCard(cardId);
  }

  return (
    <IconButton
      icon={savedCard ? 'bookmark' : 'bookmark-outline'}
      color="goldText"
      label={savedCard ? strings.remove : strings.save}
      onPress={savedCard ? () => void removeWord(savedCard.id, savedCard.lastReviewedAt !== null) : saveWord}
    />
  );
}
