import { useLatestRecords } from '@/app/progress/useLatestRecords';
import type { Resource } from '@/hooks/data/Resource';
import { EmptyState, ListCard, SectionHeader } from '@/components/ui';
import { translationDictionary } from '@/constants/i18n/translation';
import type { TranslationAttempt } from '@/domain/writing/translationAttempt';
import { useDictionary } from '@/hooks/useDictionary';

import { translationHistory } from './translationHistory';

/** Enough to go through a level's sentences before one comes back. */
const RECENT_ATTEMPT_COUNT = 40;
const ROW_COUNT = 6;

export function useRecentAttempts(): Resource<TranslationAttempt[]> {
  return useLatestRecords(translationHistory, RECENT_ATTEMPT_COUNT);
}

/** The latest attempts, under an introduction while there are only a few. */
export function RecentTranslations() {
  const strings = useDictionary(translationDictionary);
  const attempts = useRecentAttempts().data ?? [];
  return (
    <>
      {attempts.length < ROW_COUNT && (
        <EmptyState illustration="robot" title={strings.introTitle} message={strings.introMessage} isInline />
      )}
      {attempts.length > 0 && (
        <>
          <SectionHeader title={strings.recent} />
          <ListCard>
            {attempts.slice(0, ROW_COUNT).map((attempt) => (
              <translationHistory.Row key={attempt.id} record={attempt} action={null} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
