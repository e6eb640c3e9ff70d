import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { radii } from '@/constants/layout';
import { MAX_RECORDING_SEC } from '@/domain/speaking/recordingLimits';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { formatClock } from '@/hooks/useFormatters';

const BAR_COUNT = 26;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 32;

interface LevelMeterProps {
  levels: number[];
  durationSec: number;
}

/** The recent loudness and the elapsed time. The screen stays on while it shows. */
export function LevelMeter({ levels, durationSec }: LevelMeterProps) {
  const styles = useStyles();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const recentLevels = Array.from({ length: BAR_COUNT }, (_, index) => levels.at(index - BAR_COUNT) ?? 0);

  return (
    <Row gap="md" justify="center">
      <View aria-hidden style={styles.bars}>
        {recentLevels.map((level, index) => (
          <View key={index} style={[styles.bar, { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT) }]} />
        ))}
      </View>
      <Text role="timer" variant="secondary" font="bold" color="mutedText">
        {`${formatClock(durationSec)} / ${formatClock(MAX_RECORDING_SEC)}`}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.error },
}));
