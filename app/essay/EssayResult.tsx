import { useAnnouncement } from '@/components/ui';
import type { GradedEssay } from '@/domain/writing/essay';
import { useLanguage } from '@/hooks/useLanguage';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { SinglePaneResult } from './SinglePaneResult';
import { TwoPaneResult } from './TwoPaneResult';
import { useHasTwoPanes } from './useHasTwoPanes';
import { useMarkSelection } from './useMarkSelection';

export function EssayResult({ essay }: { essay: GradedEssay }) {
  const language = useLanguage();
  const selection = useMarkSelection(essay.feedback);
  const Layout = useHasTwoPanes() ? TwoPaneResult : SinglePaneResult;
  useAnnouncement(selection.selectedMark?.reason[language]);
  useStudyTimer();

  return <Layout essay={essay} selection={selection} />;
}
