import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LegalScreen } from './LegalScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Profile: { screen: ProfileScreen, linking: 'profile' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  DeleteAccount: { screen: DeleteAccountScreen, linking: 'settings/delete-account' },
};

export const legalScreens = {
  Legal: { screen: LegalScreen, linking: 'legal/:document(terms|privacy|credits)' },
};
