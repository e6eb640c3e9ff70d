import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { Columns, Screen, Text } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { LEGAL_DOCUMENT_NAMES } from '@/legal/legalDocuments';

import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { LearningSection } from './LearningSection';
import { LegalRow } from './LegalRow';
import { NotificationSection } from './NotificationSection';
import { SettingsSection } from './SettingsSection';
import { StorageSection } from './StorageSection';

export function SettingsScreen() {
  const navigation = useNavigation();
  const strings = useDictionary(settingsDictionary);

  return (
    <Screen title={strings.title} width="full">
      <Columns
        first={
          <>
            <LearningSection />
            <AppearanceSection />
            <NotificationSection />
          </>
        }
        second={
          <>
            <StorageSection />
            <SettingsSection title={strings.about}>
              {LEGAL_DOCUMENT_NAMES.map((name) => (
                <LegalRow
                  key={name}
                  name={name}
                  onPress={() => navigation.navigate('Legal', { document: name })}
                />
              ))}
            </SettingsSection>
            <AccountSection />
            <Text variant="caption" color="mutedText" align="center">
              {strings.version(Constants.expoConfig?.version ?? '')}
            </Text>
          </>
        }
      />
    </Screen>
  );
}
