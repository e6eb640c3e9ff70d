import { StyleSheet } from 'react-native';

import { Button, IconButton, Row, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { columnWidths, radii, sizes } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { HAS_KEYBOARD_SHORTCUTS } from '@/hooks/useKeyboardShortcuts';
import { useLayout } from '@/hooks/useLayout';

interface TestFooterProps {
  isFlagged: boolean;
  isFirst: boolean;
  isLast: boolean;
  onToggleFlag: () => void;
  onOpenSheet: () => void;
  onMove: (offset: number) => void;
}

export function TestFooter({
  isFlagged,
  isFirst,
  isLast,
  onToggleFlag,
  onOpenSheet,
  onMove,
}: TestFooterProps) {
  const strings = useDictionary(mockTestDictionary);
  const { isNarrow, isWide } = useLayout();
  const square = { size: sizes.button, style: styles.square };
  const previous = { label: strings.previous, disabled: isFirst, onPress: () => onMove(-1) };

  return (
    <>
      <Row style={styles.actions}>
        <IconButton
          {...square}
          icon={isFlagged ? 'flag' : 'flag-outline'}
          color={isFlagged ? 'goldText' : 'text'}
          label={isFlagged ? strings.unflag : strings.flag}
          onPress={onToggleFlag}
        />
        <IconButton {...square} icon="grid-outline" label={strings.answerSheet} onPress={onOpenSheet} />
        {isNarrow ? (
          <IconButton {...square} {...previous} icon="chevron-back" />
        ) : (
          <Button {...previous} variant="secondary" style={styles.button} />
        )}
        <Button
          label={isLast ? strings.finish : strings.next}
          onPress={isLast ? onOpenSheet : () => onMove(1)}
          style={styles.button}
        />
      </Row>
      {isWide && HAS_KEYBOARD_SHORTCUTS && (
        <Text variant="caption" color="mutedText" align="center">
          {strings.shortcuts}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: columnWidths.regular, alignSelf: 'center' },
  square: { borderRadius: radii.card },
  button: { flex: 1 },
});
