import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { timeDictionary } from '@/constants/i18n/time';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 12;
/** A short session in an otherwise empty week should not fill the chart. */
const MIN_SCALE_MINUTES = 15;

export function WeekChart({ weekMinutes, todayIndex }: { weekMinutes: number[]; todayIndex: number }) {
  const styles = useStyles();
  const strings = useDictionary(progressDictionary);
  const { weekdays } = useDictionary(timeDictionary);
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...weekMinutes);

  return (
    <Row align="flex-end">
      {weekdays.map((weekday, dayIndex) => {
        const minutes = weekMinutes[dayIndex] ?? 0;
        const isToday = dayIndex === todayIndex;
        const height = Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT);
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={strings.dayMinutes(weekday, minutes)}
            style={styles.day}
          >
            <Text variant="caption" color="mutedText">
              {minutes > 0 ? minutes : ' '}
            </Text>
            <View style={styles.track}>
              {minutes > 0 && <View style={[styles.bar, { height }, isToday && styles.today]} />}
            </View>
            <Text
              variant="caption"
              numberOfLines={1}
              font={isToday ? 'bold' : 'regular'}
              color={isToday ? 'text' : 'mutedText'}
            >
              {weekday}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    width: '100%',
    maxWidth: 48,
    height: MAX_BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: radii.small,
    backgroundColor: colors.neutralTint,
  },
  bar: { borderRadius: radii.small, backgroundColor: colors.accent },
  today: { backgroundColor: colors.goldFill },
}));
