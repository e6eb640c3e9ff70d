import { useStore } from 'zustand';

import { IconButton, Row, SegmentedControl, Sheet, SwitchRow, Text } from '@/components/ui';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { settingsDictionary } from '@/constants/i18n/settings';
import { useDictionary } from '@/hooks/useDictionary';
import { usePreference } from '@/hooks/usePreference';

import type { ReaderStore } from './readerStore';

const TEXT_PERCENTAGE = { min: 80, max: 160, step: 10 };
const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export function ReadingOptionsSheet({ store, onClose }: { store: ReaderStore; onClose: () => void }) {
  const strings = useDictionary(ebookDictionary);
  const settingsStrings = useDictionary(settingsDictionary);
  const [theme, setTheme] = usePreference('theme');
  const { textPercentage, areTranslationsShown } = useStore(store);

  return (
    <Sheet isVisible title={strings.readingOptions} onClose={onClose}>
      <Row justify="space-between">
        <Text variant="label">{settingsStrings.textSize}</Text>
        <Row gap="md">
          <IconButton
            icon="remove"
            label={strings.smallerText}
            disabled={textPercentage <= TEXT_PERCENTAGE.min}
            onPress={() => store.setState({ textPercentage: textPercentage - TEXT_PERCENTAGE.step })}
          />
          <Text variant="label" aria-live="polite">
            {textPercentage}%
          </Text>
          <IconButton
            icon="add"
            label={strings.largerText}
            disabled={textPercentage >= TEXT_PERCENTAGE.max}
            onPress={() => store.setState({ textPercentage: textPercentage + TEXT_PERCENTAGE.step })}
          />
        </Row>
      </Row>
      <SwitchRow
        title={strings.showTranslations}
        value={areTranslationsShown}
        onValueChange={(value) => store.setState({ areTranslationsShown: value })}
      />
      <Text variant="label">{settingsStrings.theme}</Text>
      <SegmentedControl
        label={settingsStrings.theme}
        options={THEME_PREFERENCES.map((value) => ({ value, label: settingsStrings.themes[value] }))}
        value={theme}
        onChange={setTheme}
      />
    </Sheet>
  );
}
