import { useNavigation } from '@react-navigation/native';

import { useDownloads } from '@/app/downloads/useDownloads';
import { ListRow } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';

import { SettingsSection } from './SettingsSection';

export function StorageSection() {
  const navigation = useNavigation();
  const { storage } = useDictionary(settingsDictionary);
  const strings = useDictionary(downloadsDictionary);
  const { downloads, summary, deleteAllDownloads } = useDownloads();
  return (
    <SettingsSection title={storage}>
      <ListRow
        icon="download-outline"
        title={strings.title}
        subtitle={summary}
        onPress={() => navigation.navigate('Downloads')}
      />
      {downloads.length > 0 && (
        <ListRow
          icon="trash-outline"
          title={strings.deleteAll}
          isDestructive
          hasChevron={false}
          onPress={deleteAllDownloads}
        />
      )}
    </SettingsSection>
  );
}
