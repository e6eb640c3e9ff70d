import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, Stack, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { columnWidths, radii, sizes } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { HAS_KEYBOARD_SHORTCUTS } from '@/hooks/useKeyboardShortcuts';
import { useLayout } from '@/hooks/useLayout';

import { useQuestionLayout } from './useQuestionLayout';

interface QuestionActionsProps {
  isFirst: boolean;
  /** Replaces Next on the last question. */
  finalAction: { label: string; onPress: () => void } | undefined;
  onMove: (offset: number) => void;
  /** The keyboard shortcuts, which a computer shows under the buttons. */
  shortcutHint: string;
  /** SquareButtons, before Previous. */
  children?: ReactNode;
}

export function SquareButton(props: Omit<ComponentProps<typeof IconButton>, 'size' | 'style'>) {
  const { isShort } = useQuestionLayout();
  return <IconButton {...props} size={isShort ? sizes.touchTarget : sizes.button} style={styles.square} />;
}

/** Previous and Next. In a short window they take the size of a header's buttons. */
export function QuestionActions({
  isFirst,
  finalAction,
  onMove,
  shortcutHint,
  children,
}: QuestionActionsProps) {
  const strings = useDictionary(mockTestDictionary);
  const { isNarrow } = useLayout();
  const { isShort, isLarge, isLandscape, hasSidePanel } = useQuestionLayout();
  const previous = { label: strings.previous, disabled: isFirst, onPress: () => onMove(-1) };
  const next = finalAction ?? { label: strings.next, onPress: () => onMove(1) };

  return (
    <Stack gap="sm" style={!isShort && !hasSidePanel && styles.column}>
      <Row>
        {children}
        {isShort || (isNarrow && children) ? (
          <SquareButton {...previous} icon="chevron-back" />
        ) : (
          <Button {...previous} variant="secondary" style={styles.button} />
        )}
        <Button {...next} size={isShort ? 'small' : 'regular'} style={!isShort && styles.button} />
      </Row>
      {HAS_KEYBOARD_SHORTCUTS && isLarge && isLandscape && (
        <Text variant="caption" color="mutedText" align="center">
          {shortcutHint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: columnWidths.regular, alignSelf: 'center' },
  square: { borderRadius: radii.card },
  button: { flex: 1 },
});
