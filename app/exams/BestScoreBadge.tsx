import { Badge } from '@/components/ui';
import { examsDictionary } from '@/constants/i18n/exams';
import { useDictionary } from '@/hooks/useDictionary';

import { useBestAttempt } from './data/attemptQueries';
import { formatScore } from './scoreDisplay';

export function BestScoreBadge({ paperId }: { paperId: string }) {
  const { formatBest } = useDictionary(examsDictionary);
  const bestAttempt = useBestAttempt(paperId);
  return bestAttempt && <Badge label={formatBest(formatScore(bestAttempt))} icon="trophy" tone="gold" />;
}
