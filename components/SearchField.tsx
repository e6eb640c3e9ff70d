import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, TextField } from '@/components/ui';
import { searchDictionary } from '@/constants/i18n/search';
import { sizes, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import type { SearchText } from '@/hooks/useSearchText';

interface SearchFieldProps {
  search: SearchText;
  label: string;
  placeholder: string;
}

export function SearchField({ search, label, placeholder }: SearchFieldProps) {
  const strings = useDictionary(searchDictionary);
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        label={label}
        placeholder={placeholder}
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
