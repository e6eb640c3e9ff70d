import { IconButton, Row, Text } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

import type { EssayMark } from './useMarkSelection';

interface MarkPagerProps {
  marks: EssayMark[];
  selectedMark: EssayMark;
  onSelect(mark: EssayMark): void;
}

export function MarkPager({ marks, selectedMark, onSelect }: MarkPagerProps) {
  const strings = useDictionary(essayDictionary);
  const markIndex = marks.indexOf(selectedMark);
  const stepBy = (step: number) => onSelect(marks.at((markIndex + step) % marks.length) ?? selectedMark);
  if (marks.length < 2) return null;
  return (
    <Row gap="none" style={{ margin: -spacing.md }}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={strings.previousMark}
        onPress={() => stepBy(-1)}
      />
      <Text variant="caption" color="mutedText">{`${markIndex + 1} / ${marks.length}`}</Text>
      <IconButton variant="plain" icon="chevron-forward" label={strings.nextMark} onPress={() => stepBy(1)} />
    </Row>
  );
}
