import { ChangeCard, ErrorCard } from '@/components/tutor/ErrorCard';
import { IconButton, Row, Text, useAnnouncement } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { spacing } from '@/constants/layout';
import type { VocabularyUpgrade } from '@/domain/writing/essayGrade';
import type { WritingError } from '@/domain/writing/writingError';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

export type EssayMark = WritingError | VocabularyUpgrade;

interface MarkDetailProps {
  mark: EssayMark;
  markIndex: number;
  markCount: number;
  onSelectIndex(markIndex: number): void;
}

/** The fix and reason of the selected mark, with buttons that step through the others. */
export function MarkDetail({ mark, markIndex, markCount, onSelectIndex }: MarkDetailProps) {
  const strings = useDictionary(essayDictionary);
  useAnnouncement(mark.reason[useLanguage()]);
  const stepBy = (step: number) => onSelectIndex((markIndex + step + markCount) % markCount);
  const pager = markCount > 1 && (
    <Row gap="none" style={{ margin: -spacing.md }}>
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={strings.previousMark}
        onPress={() => stepBy(-1)}
      />
      <Text variant="caption" color="mutedText">{`${markIndex + 1} / ${markCount}`}</Text>
      <IconButton variant="plain" icon="chevron-forward" label={strings.nextMark} onPress={() => stepBy(1)} />
    </Row>
  );

  if ('fix' in mark) return <ErrorCard error={mark} trailing={pager} />;
  return (
    <ChangeCard
      tone="accent"
      label={strings.upgrade}
      original={mark.original}
      replacement={mark.suggestions.join(' / ')}
      reason={mark.reason}
      trailing={pager}
    />
  );
}
