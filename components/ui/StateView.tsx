import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { columnWidths, spacing } from '@/constants/layout';

import { Button } from './Button';
import { Card } from './Card';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

export interface StateViewProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
  /** Sits among other content. Otherwise the card is centered in the free space. */
  isInline?: boolean;
  children?: ReactNode;
}

export function StateView(props: StateViewProps) {
  const { illustration, title, message, action, secondaryAction, isInline, children } = props;
  return (
    <View style={!isInline && styles.centered}>
      <Card variant={isInline ? 'regular' : 'hero'} style={[styles.card, !isInline && styles.standalone]}>
        <View style={styles.summary}>
          <Illustration name={illustration} size={isInline ? 64 : 96} />
          <Text role="heading" aria-level={2} variant={isInline ? 'subheading' : 'heading'} align="center">
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color="mutedText" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', paddingBottom: spacing.xxl },
  card: { gap: spacing.md, padding: spacing.xl },
  standalone: { width: '100%', maxWidth: columnWidths.form },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
});
