import { Icon, Illustration, ListRow, Sheet, Stack, Text } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { HISTORY_SOURCES } from './historyGroups';
import { useRecordDeletion } from './useRecordDeletion';

export function DeleteAllSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }) {
  const strings = useDictionary(progressDictionary);
  const language = useLanguage();
  const { deleteAllRecords, isDeleting } = useRecordDeletion();
  const kinds = [
    ...HISTORY_SOURCES.map(({ collection, illustration, label }) => ({
      collection,
      illustration,
      name: label[language],
    })),
    { collection: 'studyDays', illustration: 'stopwatch', name: strings.studyTime } as const,
  ];

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={strings.manage}>
      <Text variant="secondary" color="mutedText">
        {strings.manageMessage}
      </Text>
      <Stack gap="none">
        {kinds.map(({ collection, illustration, name }) => (
          <ListRow
            key={collection}
            aria-label={strings.deleteAll(name)}
            leading={<Illustration name={illustration} size={28} />}
            title={name}
            trailing={<Icon name="trash-outline" size={22} color="error" />}
            hasChevron={false}
            disabled={isDeleting}
            onPress={() => deleteAllRecords(collection, name)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
