import { Button, ListCard, SectionHeader } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { examsDictionary } from '@/constants/i18n/exams';
import { useDictionary } from '@/hooks/useDictionary';

import { AttemptRow } from '../AttemptRow';
import { useFinishedAttempts } from '../data/attemptQueries';

export function AttemptHistory({ paperId }: { paperId: string }) {
  const strings = useDictionary(examsDictionary);
  const { loadMore } = useDictionary(commonDictionary);
  const { data: attempts, hasNextPage, isLoadingNextPage, loadNextPage } = useFinishedAttempts(paperId);
  if (attempts.length === 0) return null;
  return (
    <>
      <SectionHeader title={strings.historyTitle} />
      <ListCard>
        {attempts.map((attempt) => (
          <AttemptRow key={attempt.id} record={attempt} isPaperTitleHidden />
        ))}
        {hasNextPage && (
          <Button
            variant="text"
            size="small"
            label={loadMore}
            isLoading={isLoadingNextPage}
            onPress={loadNextPage}
          />
        )}
      </ListCard>
    </>
  );
}
