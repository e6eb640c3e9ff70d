import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';

import { SettingsSection } from './SettingsSection';
import { useSignOut } from './useSignOut';

export function AccountSection() {
  const navigation = useNavigation();
  const strings = useDictionary(settingsDictionary);
  const { colors } = useTheme();
  const { email, signInMethod } = useSession().user;
  const { signOut, isSigningOut } = useSignOut();

  return (
    <SettingsSection title={strings.account}>
      <ListRow
        icon="person-circle-outline"
        title={strings.signInMethods[signInMethod]}
        subtitle={email ?? undefined}
      />
      <ListRow
        icon="log-out-outline"
        title={strings.signOut}
        hasChevron={false}
        disabled={isSigningOut}
        trailing={isSigningOut && <ActivityIndicator color={colors.accent} aria-hidden />}
        onPress={() => signOut()}
      />
      <ListRow
        icon="person-remove-outline"
        title={strings.deleteAccount}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsSection>
  );
}
