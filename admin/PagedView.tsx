import type { ReactNode } from 'react';

import { ResourceView } from '@/components/ResourceView';
import { Button, Notice, Skeleton, SkeletonGroup } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { radii } from '@/constants/layout';
import type { PagedResource } from '@/hooks/data/useDocumentPages';
import { useDictionary } from '@/hooks/useDictionary';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface PagedViewProps<Item> {
  pages: PagedResource<Item>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** The loading, error, empty and "load more" states of a list. */
export function PagedView<Item>({ pages, emptyState, children }: PagedViewProps<Item>) {
  const strings = useDictionary(commonDictionary);
  const getErrorMessage = useErrorMessage();
  const skeleton = (
    <SkeletonGroup>
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={72} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
  return (
    <ResourceView resource={pages} skeleton={skeleton}>
      {(items) => (
        <>
          {pages.error && <Notice tone="error" message={getErrorMessage(pages.error)} />}
          {items.length > 0 ? children(items) : !pages.hasNextPage && emptyState}
          {pages.hasNextPage && (
            <Button
              variant="secondary"
              label={strings.loadMore}
              isLoading={pages.isLoadingNextPage}
              onPress={pages.loadNextPage}
            />
          )}
        </>
      )}
    </ResourceView>
  );
}
