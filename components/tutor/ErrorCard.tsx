import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { Badge, Card, Row, Stack, Text } from '@/components/ui';
import { tutorDictionary } from '@/constants/i18n/tutor';
import type { LocalizedText } from '@/domain/language';
import type { WritingError } from '@/domain/writing/writingError';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

export interface ChangeCardOptions extends Pick<ViewProps, 'onLayout'> {
  trailing?: ReactNode;
  /** In a list of cards that can be pressed, only the selected one has a colored border. */
  isSelected?: boolean;
  onPress?(): void;
}

interface ChangeCardProps extends ChangeCardOptions {
  /** An error's original is struck through. An upgrade's is correct as it stands. */
  tone: 'error' | 'accent';
  label: string;
  original: string;
  /** Empty to remove the original. */
  replacement: string;
  reason: LocalizedText;
}

export function ChangeCard(props: ChangeCardProps) {
  const { tone, label, original, replacement, reason, trailing, isSelected, ...cardProps } = props;
  const strings = useDictionary(tutorDictionary);
  const language = useLanguage();
  const change = replacement === '' ? strings.removal(original) : strings.change(original, replacement);

  return (
    <Card tone={isSelected === false ? undefined : tone} aria-current={isSelected} {...cardProps}>
      <Stack gap="xs">
        <Row justify="space-between">
          <Badge tone={tone} label={label} />
          {trailing}
        </Row>
        <Text role="heading" aria-level={3} aria-label={change} variant="subheading" font="regular">
          <Text color={tone} style={tone === 'error' && { textDecorationLine: 'line-through' }}>
            {original.trim()}
          </Text>
          <Text color="mutedText">{'  →  '}</Text>
          <Text color="success" font="bold">
            {replacement === '' ? `(${strings.remove})` : replacement.trim()}
          </Text>
        </Text>
        <Text variant="secondary" color="mutedText">
          {reason[language]}
        </Text>
      </Stack>
    </Card>
  );
}

export function ErrorCard({ error, ...options }: { error: WritingError } & ChangeCardOptions) {
  const { categories } = useDictionary(tutorDictionary);
  const { category, original, fix, reason } = error;
  return (
    <ChangeCard
      tone="error"
      label={categories[category]}
      original={original}
      replacement={fix}
      reason={reason}
      {...options}
    />
  );
}
