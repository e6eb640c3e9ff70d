import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { ListCard, ListRow, Text } from '@/components/ui';
import { useDictionary } from '@/hooks/useDictionary';

import { contentDictionary } from '../i18n/content';
import type { EditorKind } from '../kinds/EditorKind';
import { DRAFTS_QUERY_KEY, draftSchema, useDraftStorage } from './drafts';
import { StatusBadge } from './StatusBadge';
import { formatTaipeiDateTime } from './taipeiDateTime';

export function DraftList({ kind, onOpen }: { kind: EditorKind; onOpen: (contentId: string) => void }) {
  const strings = useDictionary(contentDictionary);
  const draftStorage = useDraftStorage(kind.name);
  const { data: drafts = [] } = useQuery({
    queryKey: [DRAFTS_QUERY_KEY, kind.name],
    queryFn: async () =>
      (await draftStorage.readAll(draftSchema)).sort((first, second) => second.savedAt - first.savedAt),
    networkMode: 'always',
    staleTime: 0,
  });
  if (drafts.length === 0) return null;

  return (
    <>
      <Text role="heading" variant="secondary" font="bold" color="mutedText">
        {strings.drafts}
      </Text>
      <ListCard>
        {drafts.map(({ contentId, values, savedAt }) => (
          <ListRow
            key={contentId}
            title={String(values.source[kind.titleField] || strings.untitled)}
            subtitle={formatTaipeiDateTime(savedAt)}
            trailing={
              <View>
                <StatusBadge status="draft" />
              </View>
            }
            onPress={() => onOpen(contentId)}
          />
        ))}
      </ListCard>
    </>
  );
}
