import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, type IconName, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';

interface ReviewNoteProps {
  icon: IconName;
  tone: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** A titled card of the review. It renders nothing without content. */
export function ReviewNote({ icon, tone, title, text, children }: ReviewNoteProps) {
  if (!text?.trim() && !children) return null;
  const color = toneColors[tone].text;
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Icon name={icon} size={16} color={color} />
        <Text role="heading" aria-level={3} variant="secondary" font="bold" color={color}>
          {title}
        </Text>
      </Row>
      {text ? (
        <Text variant="reading" size={16} selectable>
          {text}
        </Text>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
