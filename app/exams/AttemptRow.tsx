import type { ReactNode } from 'react';

import { Badge, ListRow } from '@/components/ui';
import { examsDictionary } from '@/constants/i18n/exams';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import type { Attempt } from '@/domain/exams/attempt';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { formatScore, getScoreRatio, getScoreTone } from './scoreDisplay';
import { useShowAttempt } from './useShowAttempt';

interface AttemptRowProps {
  record: Attempt;
  action?: ReactNode;
  /** For a list on the paper's own page. */
  isPaperTitleHidden?: boolean;
}

export function AttemptRow({ record: attempt, action, isPaperTitleHidden }: AttemptRowProps) {
  const showAttempt = useShowAttempt();
  const strings = useDictionary(examsDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { formatRelativeDate, formatTime } = useFormatters();
  const now = useNow();
  const isOpen = attempt.status === 'in_progress';
  const mode = attempt.sectionName === null ? strings.mockTest : strings.formatPractice(attempt.sectionName);
  const time = `${formatRelativeDate(attempt.startedAt, now)} ${formatTime(attempt.startedAt)}`;

  return (
    <ListRow
      title={isPaperTitleHidden ? mode : attempt.paperTitle}
      subtitle={isPaperTitleHidden ? time : joinFacts(mode, time)}
      trailing={
        isOpen ? (
          <Badge label={strings.inProgress} />
        ) : (
          <Badge label={formatScore(attempt)} tone={getScoreTone(getScoreRatio(attempt))} />
        )
      }
      action={action}
      onPress={() => showAttempt(attempt)}
    />
  );
}
