import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { ActivityIndicator } from 'react-native';

import { useDownloads } from '@/app/downloads/useDownloads';
import { ListRow, Screen, Text } from '@/components/ui';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';
import { LEGAL_DOCUMENTS } from '@/legal/legalDocuments';

import { AppearanceSection } from './AppearanceSection';
import { LearningSection } from './LearningSection';
import { NotificationSection } from './NotificationSection';
import { SettingsSection } from './SettingsSection';
import { useSignOut } from './useSignOut';

const LEGAL_ROWS = [
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'privacy', icon: 'shield-checkmark-outline' },
  { name: 'credits', icon: 'heart-outline' },
] as const;

function StorageSection() {
  const navigation = useNavigation();
  const { storage } = useDictionary(settingsDictionary);
  const strings = useDictionary(downloadsDictionary);
  const { downloads, summary, deleteAllDownloads } = useDownloads();
  return (
    <SettingsSection title={storage}>
      <ListRow
        icon="download-outline"
        title={strings.title}
        value={summary}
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

export function SettingsScreen() {
  const navigation = useNavigation();
  const strings = useDictionary(settingsDictionary);
  const language = useLanguage();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <Screen title={strings.title} width="narrow">
      <LearningSection />
      <AppearanceSection />
      <NotificationSection />
      <StorageSection />
      <SettingsSection title={strings.about}>
        {LEGAL_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={LEGAL_DOCUMENTS[name][language].title}
            onPress={() => navigation.navigate('Legal', { document: name })}
          />
        ))}
      </SettingsSection>
      <SettingsSection title={strings.account}>
        <ListRow
          icon="log-out-outline"
          title={strings.signOut}
          hasChevron={false}
          disabled={isSigningOut}
          trailing={isSigningOut && <ActivityIndicator aria-hidden />}
          onPress={() => signOut()}
        />
        <ListRow
          icon="person-remove-outline"
          title={strings.deleteAccount}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>
      <Text variant="caption" color="mutedText" align="center">
        {strings.version(Constants.expoConfig?.version ?? '')}
      </Text>
    </Screen>
  );
}
