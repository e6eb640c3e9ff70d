import { ListRow, Sheet } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import type { DeletableCollection } from '@/domain/user/deletionCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { HISTORY_GROUPS } from './historyGroups';
import { useRecordDeletion } from './useRecordDeletion';

export function DeleteAllSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const strings = useDictionary(progressDictionary);
  const language = useLanguage();
  const { deleteAllRecords, isDeleting } = useRecordDeletion();
  const kinds: { collection: DeletableCollection; name: string }[] = [
    ...HISTORY_GROUPS.flatMap(({ sources }) => sources).map(({ collection, label }) => ({
      collection,
      name: label[language],
    })),
    { collection: 'studyDays', name: strings.studyTime },
  ];

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={strings.manage}>
      {kinds.map(({ collection, name }) => (
        <ListRow
          key={collection}
          icon="trash-outline"
          title={strings.deleteAll(name)}
          isDestructive
          hasChevron={false}
          disabled={isDeleting}
          onPress={() => deleteAllRecords(collection, name)}
        />
      ))}
    </Sheet>
  );
}
