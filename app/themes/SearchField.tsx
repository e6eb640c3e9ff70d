import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, TextField } from '@/components/ui';
import { themesDictionary } from '@/constants/i18n/themes';
import { sizes, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

import type { ThemeSearch } from './useThemeSearch';

export function SearchField({ search }: { search: ThemeSearch }) {
  const strings = useDictionary(themesDictionary);
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        label={strings.search}
        placeholder={strings.searchPlaceholder}
        value={search.text}
        onChangeText={search.setText}
        enterKeyHint="search"
        autoCapitalize="none"
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} color="mutedText" />
      </View>
      {search.text !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="mutedText"
          label={strings.clearSearch}
          onPress={() => search.setText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
