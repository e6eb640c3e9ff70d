import { useState } from 'react';

import { SearchField } from '@/components/SearchField';
import { Button, EmptyState, ListCard, Screen, SegmentedControl } from '@/components/ui';
import { getQueryTokens, matchesQueryTokens } from '@/domain/content/searchTokens';
import type { DocumentFilter } from '@/domain/database/documentQuery';
import { CONTENT_STATUSES, contentItemSchema, type ContentStatus } from '@/domain/publishing/contentItem';
import { useDocumentPages } from '@/hooks/data/useDocumentPages';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { useSearchText } from '@/hooks/useSearchText';

import { contentDictionary } from '../i18n/content';
import type { EditorKind } from '../kinds/EditorKind';
import { findEditorKind } from '../kinds/editorKinds';
import type { BackOfficeScreenProps } from '../navigation/routes';
import { PagedView } from '../PagedView';
import { ContentRow } from './ContentRow';
import { createContentId } from './createContentId';
import { DraftList } from './DraftList';
import { NotFoundScreen } from './NotFoundScreen';

const PAGE_SIZE = 25;

export function ContentListScreen({ route, navigation }: BackOfficeScreenProps<'ContentList'>) {
  const kind = findEditorKind(route.params.kind);
  if (!kind) return <NotFoundScreen />;
  return (
    <ContentList
      key={kind.name}
      kind={kind}
      onOpen={(contentId) => navigation.navigate('ContentEditor', { kind: kind.name, contentId })}
    />
  );
}

function ContentList({ kind, onOpen }: { kind: EditorKind; onOpen: (contentId: string) => void }) {
  const strings = useDictionary(contentDictionary);
  const language = useLanguage();
  const [status, setStatus] = useState<ContentStatus | 'all'>('all');
  const search = useSearchText();
  const queryTokens = getQueryTokens(search.query);

  const filters: DocumentFilter[] = [['kind', '==', kind.name]];
  if (status !== 'all') filters.push(['status', '==', status]);
  if (queryTokens[0]) filters.push(['searchTokens', 'array-contains', queryTokens[0]]);
  const pages = useDocumentPages(
    { collectionPath: 'contentItems', filters, orderBy: ['publishAt', 'desc'], limit: PAGE_SIZE },
    contentItemSchema,
  );
  const items = pages.data?.filter((item) => matchesQueryTokens(item.searchTokens, queryTokens));

  const createAction = { label: strings.create, onPress: () => onOpen(createContentId()) };
  const statusOptions = [
    { value: 'all' as const, label: strings.all },
    ...CONTENT_STATUSES.map((value) => ({ value, label: strings.statuses[value] })),
  ];
  const emptyState =
    filters.length > 1 ? (
      <EmptyState
        illustration="magnifying-glass-tilted-left"
        title={strings.noMatchTitle}
        message={strings.noMatchMessage}
      />
    ) : (
      <EmptyState illustration={kind.illustration} title={strings.emptyTitle} action={createAction} />
    );

  return (
    <Screen
      header="large"
      title={kind.label[language]}
      width="wide"
      headerTrailing={<Button size="small" icon="add" {...createAction} />}
    >
      <DraftList kind={kind} onOpen={onOpen} />
      <SearchField search={search} label={strings.search} placeholder={strings.search} />
      <SegmentedControl
        label={strings.statusFilter}
        options={statusOptions}
        value={status}
        onChange={setStatus}
      />
      <PagedView pages={{ ...pages, data: items }} emptyState={emptyState}>
        {(loadedItems) => (
          <ListCard>
            {loadedItems.map((item) => (
              <ContentRow key={item.id} item={item} kind={kind} onPress={() => onOpen(item.contentId)} />
            ))}
          </ListCard>
        )}
      </PagedView>
    </Screen>
  );
}
