import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { sizes, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const strings = useDictionary(commonDictionary);
  const navigation = useNavigation();
  return (
    <Row gap="lg" justify="center" style={styles.row}>
      {DOCUMENT_NAMES.map((name) => (
        <Touchable
          key={name}
          role="link"
          onPress={() => navigation.navigate('Legal', { document: name })}
          style={styles.link}
        >
          <Text variant="caption" font="bold" color="accent" align="center">
            {strings[name]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and must not push it away from the line above.
  row: { marginVertical: -spacing.md },
  link: { flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
