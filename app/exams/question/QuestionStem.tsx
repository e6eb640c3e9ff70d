import type { ReactNode } from 'react';

import { Badge, Row, Stack, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import type { Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';

/** An item's number, points and wording. The first item of a section also shows its instructions. */
export function QuestionStem({
  question: { item, section },
  badges,
}: {
  question: Question;
  badges?: ReactNode;
}) {
  const strings = useDictionary(mockTestDictionary);
  const isFirstOfSection = section.groups[0]?.items[0] === item;

  return (
    <Stack gap="xs">
      <Row wrap>
        <Text role="heading" aria-level={2} variant="secondary" font="bold" color="accent">
          {strings.formatQuestion(item.number)}
        </Text>
        <Text variant="caption" color="mutedText">
          {strings.formatPoints(item.points)}
        </Text>
        {item.type === 'multiple' && <Badge label={strings.multipleChoice} icon="checkmark-done" />}
        {badges}
      </Row>
      {isFirstOfSection && section.instructions !== '' && (
        <Text variant="secondary" color="mutedText">
          {section.instructions}
        </Text>
      )}
      {item.stem !== '' && <Text variant="reading">{item.stem}</Text>}
    </Stack>
  );
}
