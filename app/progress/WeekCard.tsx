import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Badge, Card, Row, Skeleton, SkeletonGroup, Stack, Text } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { radii } from '@/constants/layout';
import { getStreakDayCount, getWeekMinutes } from '@/domain/progress/studyDay';
import { getTaipeiDateParts } from '@/domain/time/taipeiTime';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';
import { useStudyDays } from '@/hooks/useStudyDays';

import { WeekChart } from './WeekChart';

/** A week of study on five devices. */
export const WEEK_DOCUMENT_LIMIT = 35;

export function WeekCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const strings = useDictionary(progressDictionary);
  const now = useNow();
  const { data: studyDays, error } = useStudyDays(WEEK_DOCUMENT_LIMIT);
  if (!studyDays && !error) {
    return (
      <SkeletonGroup>
        <Skeleton height={236} radius={radii.hero} />
      </SkeletonGroup>
    );
  }

  const weekMinutes = getWeekMinutes(studyDays ?? [], now);
  const streakDayCount = getStreakDayCount(studyDays ?? [], now);
  return (
    <Card variant="hero" style={[styles.card, style]}>
      <Row justify="space-between" wrap>
        <Stack gap="none">
          <Text variant="secondary" color="mutedText">
            {strings.thisWeek}
          </Text>
          <Row gap="xs" align="baseline">
            <Text variant="numeral">
              {studyDays ? weekMinutes.reduce((sum, minutes) => sum + minutes) : '–'}
            </Text>
            <Text>{strings.minutesUnit}</Text>
          </Row>
        </Stack>
        {streakDayCount > 0 && <Badge tone="gold" icon="flame" label={strings.streak(streakDayCount)} />}
        {!studyDays && <Badge tone="neutral" icon="cloud-offline" label={strings.unavailable} />}
      </Row>
      {studyDays && <WeekChart weekMinutes={weekMinutes} todayIndex={getTaipeiDateParts(now).weekdayIndex} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'space-between' } });
