import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Button } from './Button';
import type { Action } from './StateView';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: Action }) {
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} variant="subheading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  title: { flex: 1 },
  // The touch target is taller than the title, and must not make the header taller.
  action: { marginVertical: -spacing.md },
});
