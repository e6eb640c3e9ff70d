import { View } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { ListRow } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import type { ContentItem } from '@/domain/publishing/contentItem';
import { useDictionary } from '@/hooks/useDictionary';

import type { EditorKind } from '../kinds/EditorKind';
import { StatusBadge } from './StatusBadge';
import { formatTaipeiDateTime } from './taipeiDateTime';

interface ContentRowProps {
  item: ContentItem;
  kind: EditorKind;
  onPress: () => void;
}

export function ContentRow({ item, kind, onPress }: ContentRowProps) {
  const { levels } = useDictionary(commonDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const facts = [...(item.level ? [levels[item.level]] : []), formatTaipeiDateTime(item.publishAt)];
  const aspectRatio = kind.ownerCollection === 'issues' ? 3 / 4 : 16 / 9;
  return (
    <ListRow
      title={item.title}
      subtitle={joinFacts(...facts)}
      illustration={item.imageKey ? undefined : kind.illustration}
      leading={
        item.imageKey && (
          <CatalogImage mediaKey={item.imageKey} aspectRatio={aspectRatio} style={{ height: 52 }} />
        )
      }
      trailing={
        <View>
          <StatusBadge status={item.status} />
        </View>
      }
      onPress={onPress}
    />
  );
}
