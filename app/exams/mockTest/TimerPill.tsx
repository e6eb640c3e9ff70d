import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, useAnnouncement } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { radii, spacing } from '@/constants/layout';
import { toneColors } from '@/constants/theme';
import { SECOND_MS } from '@/domain/time/duration';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

import { useRemainingSec } from './useRemainingSec';

interface TimerPillProps {
  startedAt: number;
  deadlineAt: number;
  onTimeUpChange: (isTimeUp: boolean) => void;
}

/** The timer warns for the last five minutes, or the last quarter of a short test. */
const MAX_WARNING_SEC = 5 * 60;
const WARNING_FRACTION = 1 / 4;

/** Holds the countdown's state, so that each second renders nothing else. */
export function TimerPill({ startedAt, deadlineAt, onTimeUpChange }: TimerPillProps) {
  const strings = useDictionary(mockTestDictionary);
  const { colors } = useTheme();
  const remainingSec = useRemainingSec(deadlineAt);
  const warningSec = Math.min(MAX_WARNING_SEC, ((deadlineAt - startedAt) / SECOND_MS) * WARNING_FRACTION);
  const isLow = remainingSec <= warningSec;
  const isTimeUp = remainingSec === 0;
  const { text, tint } = toneColors[isLow ? 'error' : 'accent'];

  useAnnouncement(isLow ? strings.timeLow : null);
  useEffect(() => onTimeUpChange(isTimeUp), [isTimeUp, onTimeUpChange]);

  return (
    <Row
      accessible
      role="timer"
      aria-label={strings.formatTimeLeft(formatClock(remainingSec))}
      gap="xs"
      style={[styles.pill, { backgroundColor: colors[tint] }]}
    >
      <Icon name={isLow ? 'alarm' : 'timer-outline'} size={17} color={text} />
      <Text variant="label" color={text} style={styles.digits}>
        {formatClock(remainingSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
  digits: { fontVariant: ['tabular-nums'] },
});
