import { Badge, SectionHeader, Text } from '@/components/ui';
import { WordCard } from '@/components/WordCard';
import { translationDictionary } from '@/constants/i18n/translation';
import type { TranslationAttempt } from '@/domain/writing/translationAttempt';
import { isTipUsed } from '@/domain/writing/vocabularyTip';
import { useDictionary } from '@/hooks/useDictionary';

import { getReviewOrigin } from './getReviewOrigin';

export function VocabularyTips({ attempt }: { attempt: TranslationAttempt }) {
  const strings = useDictionary(translationDictionary);
  return (
    <>
      <SectionHeader title={strings.tips} />
      {attempt.tips.map((tip) => (
        <WordCard key={tip.term} text={tip.term} entry={tip} origin={getReviewOrigin(attempt)}>
          {tip.note !== '' && (
            <Text variant="secondary" color="mutedText">
              {tip.note}
            </Text>
          )}
          {isTipUsed(tip, attempt.userEn) && (
            <Badge tone="success" icon="checkmark" label={strings.usedTip} />
          )}
        </WordCard>
      ))}
    </>
  );
}
