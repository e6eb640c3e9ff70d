import { useDialog, useToast } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { reviewDictionary } from '@/constants/i18n/review';
import { useDictionary } from '@/hooks/useDictionary';
import { useReviewCards } from '@/hooks/useReviewCards';

/** Returns a function that deletes a card after a confirmation. */
export function useCardDeletion(): (cardId: string) => Promise<void> {
  const strings = useDictionary(reviewDictionary);
  const commonStrings = useDictionary(commonDictionary);
  const { removeCard } = useReviewCards();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  return async (cardId) => {
    const isConfirmed = await confirm({
      title: strings.deleteTitle,
      message: strings.deleteMessage,
      confirmLabel: commonStrings.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeCard(cardId);
    showToast(strings.deleted);
  };
}
