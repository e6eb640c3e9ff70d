import { View } from 'react-native';

import { Card, Row, Skeleton, SkeletonGroup, Stack, Text } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { timeDictionary } from '@/constants/i18n/time';
import { radii, spacing } from '@/constants/layout';
import {
  CALENDAR_WEEK_COUNT,
  type CalendarDay,
  getCalendarStartDate,
  getCalendarWeeks,
} from '@/domain/progress/studyCalendar';
import { studyDaySchema } from '@/domain/progress/studyDay';
import { getRecordCollectionPath } from '@/domain/sync/recordPaths';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDocumentList } from '@/hooks/data/useDocumentList';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';

import { WEEK_DOCUMENT_LIMIT } from './WeekCard';

const MARKER_SIZE = 30;

function DayMarker({ day: { dayOfMonth, isStudied, isToday } }: { day: CalendarDay }) {
  const styles = useStyles();
  return (
    <View style={[styles.marker, isStudied && styles.studied, isToday && styles.today]}>
      <Text
        variant="caption"
        font={isStudied ? 'bold' : 'regular'}
        color={isStudied ? 'onAccent' : 'mutedText'}
        maxFontSizeMultiplier={1.2}
      >
        {dayOfMonth}
      </Text>
    </View>
  );
}

export function StudyCalendar() {
  const styles = useStyles();
  const strings = useDictionary(progressDictionary);
  const { weekdays } = useDictionary(timeDictionary);
  const now = useNow();
  const { data: studyDays, error } = useDocumentList(
    {
      collectionPath: getRecordCollectionPath(useSession().user.uid, 'studyDays'),
      filters: [['date', '>=', getCalendarStartDate(now)]],
      limit: CALENDAR_WEEK_COUNT * WEEK_DOCUMENT_LIMIT,
    },
    studyDaySchema,
  );
  if (!studyDays && !error) {
    return (
      <SkeletonGroup>
        <Skeleton height={250} radius={radii.hero} />
      </SkeletonGroup>
    );
  }

  const weeks = getCalendarWeeks(studyDays ?? [], now);
  const title = strings.recentWeeks(CALENDAR_WEEK_COUNT);
  const studiedDayCount = weeks.flat().filter((day) => day.isStudied).length;
  const summary = studyDays ? strings.studiedDays(studiedDayCount) : strings.unavailable;
  return (
    <Card variant="hero" accessible role="img" aria-label={`${title}: ${summary}`} style={styles.card}>
      <Row justify="space-between" wrap>
        <Text variant="secondary" color="mutedText">
          {title}
        </Text>
        <Text variant="secondary" font="bold">
          {summary}
        </Text>
      </Row>
      <Stack gap="xs">
        <Row gap="none">
          {weekdays.map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              color="mutedText"
              align="center"
              numberOfLines={1}
              style={styles.weekday}
            >
              {weekday}
            </Text>
          ))}
        </Row>
        {weeks.map((week, weekIndex) => (
          <Row key={weekIndex} gap="none" justify="space-around">
            {week.map((day) => (
              <DayMarker key={day.dayOfMonth} day={day} />
            ))}
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  weekday: { flex: 1 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  studied: { backgroundColor: colors.accent },
  today: { borderWidth: 3, borderColor: colors.goldFill },
}));
