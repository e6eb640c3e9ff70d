import { Notice, SegmentedControl } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import type { GradedEssay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { BandCard } from './BandCard';
import { RevisionNotice } from './RevisionNotice';
import { StructureNotes } from './StructureNotes';
import type { MarkSelection } from './useMarkSelection';

/** The band, the tabs, and whatever the open tab has to say apart from its marks. */
export function FeedbackSummary({ essay, selection }: { essay: GradedEssay; selection: MarkSelection }) {
  const strings = useDictionary(essayDictionary);
  const language = useLanguage();
  const { feedback } = essay;
  const { tab, tabMarks, selectTab } = selection;
  const tabs = [
    { value: 'errors', label: strings.errorsTab(feedback.errors.length) },
    { value: 'vocab', label: strings.vocabTab(feedback.vocab.length) },
    { value: 'structure', label: strings.structureTab },
  ] as const;

  return (
    <>
      <BandCard band={essay.band} criteria={feedback.criteria} />
      {feedback.cap && <Notice tone="gold" icon="warning" message={feedback.cap.reason[language]} />}
      <RevisionNotice essay={essay} />
      <SegmentedControl label={strings.feedbackTabs} options={tabs} value={tab} onChange={selectTab} />
      {tab === 'structure' && <StructureNotes notes={feedback.structure} />}
      {tab !== 'structure' && tabMarks.length === 0 && (
        <Notice tone="success" message={tab === 'errors' ? strings.noErrors : strings.noUpgrades} />
      )}
    </>
  );
}
