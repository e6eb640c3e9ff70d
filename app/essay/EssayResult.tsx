import { useState } from 'react';

import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { MarkedText } from '@/components/tutor/MarkedText';
import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { Card, Notice, Screen, SegmentedControl, Text } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import type { GradedEssay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { BandCard } from './BandCard';
import { EssayActions } from './EssayActions';
import { MarkDetail, type EssayMark } from './MarkDetail';
import { RevisionNotice } from './RevisionNotice';
import { StructureNotes } from './StructureNotes';

type FeedbackTab = 'errors' | 'vocab' | 'structure';

export function EssayResult({ essay }: { essay: GradedEssay }) {
  const strings = useDictionary(essayDictionary);
  const language = useLanguage();
  const [{ tab, markIndex }, setSelection] = useState({ tab: 'errors' as FeedbackTab, markIndex: 0 });
  useStudyTimer();

  const { feedback } = essay;
  const marks: EssayMark[] = tab === 'structure' ? [] : feedback[tab];
  const mark = marks[markIndex];
  const selectIndex = (index: number) => setSelection({ tab, markIndex: index });
  const tabs = [
    { value: 'errors', label: strings.errorsTab(feedback.errors.length) },
    { value: 'vocab', label: strings.vocabTab(feedback.vocab.length) },
    { value: 'structure', label: strings.structureTab },
  ] as const;

  // The detail stays in the footer, in view wherever in a long essay the mark is.
  const footer = (
    <>
      {mark && (
        <MarkDetail mark={mark} markIndex={markIndex} markCount={marks.length} onSelectIndex={selectIndex} />
      )}
      <EssayActions essay={essay} />
    </>
  );

  return (
    <Screen title={strings.title} headerTrailing={<QuotaBadge />} footer={footer}>
      <BandCard band={essay.band} criteria={feedback.criteria} />
      {feedback.cap && <Notice tone="gold" icon="warning" message={feedback.cap.reason[language]} />}
      <RevisionNotice essay={essay} />
      <SegmentedControl
        label={strings.feedbackTabs}
        options={tabs}
        value={tab}
        onChange={(nextTab) => setSelection({ tab: nextTab, markIndex: 0 })}
      />
      {tab === 'structure' ? (
        <StructureNotes notes={feedback.structure} />
      ) : (
        <>
          {marks.length === 0 && (
            <Notice tone="success" message={tab === 'errors' ? strings.noErrors : strings.noUpgrades} />
          )}
          <Card>
            <MarkedText
              text={essay.text}
              marks={marks}
              tone={tab === 'errors' ? 'error' : 'accent'}
              selectedMark={mark}
              onSelect={(selectedMark) => selectIndex(marks.indexOf(selectedMark))}
            />
          </Card>
        </>
      )}
      <Text variant="caption" color="mutedText" align="center">
        {strings.estimateNote}
      </Text>
      <ReportMistakeButton
        getSubject={() => ({
          target: { type: 'tutorFeedback', feature: 'essay' },
          excerpt: mark
            ? `${mark.original}: ${mark.reason.en}\n${essay.text.slice(Math.max(0, mark.span.start - 200))}`
            : essay.text,
        })}
      />
    </Screen>
  );
}
