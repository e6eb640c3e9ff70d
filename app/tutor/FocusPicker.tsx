import { Card, Chip, Row, SectionHeader, Text } from '@/components/ui';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { rankCategories } from '@/domain/tutor/suggestPractice';
import { useDictionary } from '@/hooks/useDictionary';

import { useOpenPractice } from './practices';
import { useErrorHistory } from './useErrorHistory';

/** Starts a round of translations on one point of grammar, the most often missed first. */
export function FocusPicker() {
  const strings = useDictionary(tutorDictionary);
  const openPractice = useOpenPractice();
  const rankedCategories = rankCategories(useErrorHistory());

  return (
    <>
      <SectionHeader title={strings.focusTitle} />
      <Card>
        <Text variant="secondary" color="mutedText">
          {strings.focusSummary}
        </Text>
        <Row wrap style={{ rowGap: 0 }}>
          {rankedCategories.map(({ category, errorCount }) => (
            <Chip
              key={category}
              icon={errorCount > 0 ? 'alert-circle' : undefined}
              label={
                errorCount > 0
                  ? strings.missedFocus(strings.categories[category], errorCount)
                  : strings.categories[category]
              }
              onPress={() => openPractice({ type: 'translation', focus: category })}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}
