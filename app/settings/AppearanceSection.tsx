import { Platform } from 'react-native';

import { SwitchRow } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { usePreference } from '@/hooks/usePreference';

import { ChoiceRow } from './ChoiceRow';
import { SettingsSection } from './SettingsSection';

export function AppearanceSection() {
  const strings = useDictionary(settingsDictionary);
  const [language, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');
  const [textSize, setTextSize] = usePreference('textSize');
  const [isHapticsEnabled, setIsHapticsEnabled] = usePreference('isHapticsEnabled');

  return (
    <SettingsSection title={strings.appearance}>
      <ChoiceRow
        icon="language-outline"
        title={strings.language}
        labels={strings.languages}
        value={language}
        onChange={setLanguage}
      />
      <ChoiceRow
        icon="moon-outline"
        title={strings.theme}
        labels={strings.themes}
        value={theme}
        onChange={setTheme}
      />
      <ChoiceRow
        icon="text-outline"
        title={strings.textSize}
        labels={strings.textSizes}
        value={textSize}
        onChange={setTextSize}
      />
      {Platform.OS !== 'web' && (
        <SwitchRow
          icon="phone-portrait-outline"
          title={strings.haptics}
          value={isHapticsEnabled}
          onValueChange={setIsHapticsEnabled}
        />
      )}
    </SettingsSection>
  );
}
