import { Button, Row, useToast } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import type { GradedEssay } from '@/domain/writing/essay';
import { listCorrections } from '@/domain/writing/listCorrections';
import { useDictionary } from '@/hooks/useDictionary';
import { useReviewCards } from '@/hooks/useReviewCards';

import { useEssayDrafts } from './useEssayDrafts';

export function EssayActions({ essay }: { essay: GradedEssay }) {
  const strings = useDictionary(essayDictionary);
  const { addCards } = useReviewCards();
  const { showToast } = useToast();
  const { openNewDraft } = useEssayDrafts();
  const { id: essayId, promptId, title, prompt, text } = essay;
  const corrections = listCorrections(text, essay.feedback.errors);

  function addToReview() {
    const origin = {
      sentence: null,
      source: { type: 'essay', essayId },
      sourceTitle: title || strings.freeTopic,
    } as const;
    addCards(corrections.map((content) => ({ ...origin, content })));
    showToast(strings.addedToReview(corrections.length), { tone: 'success' });
  }

  const reviseEssay = () => openNewDraft({ promptId, title, prompt, text, previousEssayId: essayId });

  return (
    <Row gap="md">
      {corrections.length > 0 && (
        <Button variant="secondary" label={strings.addToReview} onPress={addToReview} style={{ flex: 1 }} />
      )}
      <Button label={strings.revise} onPress={reviseEssay} style={{ flex: 1 }} />
    </Row>
  );
}
