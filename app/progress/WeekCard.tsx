import { ResourceView } from '@/components/ResourceView';
import { Badge, Card, Row, Skeleton, SkeletonGroup, Stack, Text } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { radii } from '@/constants/layout';
import { getStreakDayCount, getWeekMinutes, type StudyDay } from '@/domain/progress/studyDay';
import { getTaipeiDateParts } from '@/domain/time/taipeiTime';
import { useDictionary } from '@/hooks/useDictionary';
import { useNow } from '@/hooks/useNow';
import { useStudyDays } from '@/hooks/useStudyDays';

import { WeekChart } from './WeekChart';

/** A week of study on five devices. */
const STUDY_DAY_LIMIT = 35;

function WeekSummary({ studyDays }: { studyDays: StudyDay[] }) {
  const strings = useDictionary(progressDictionary);
  const now = useNow();
  const weekMinutes = getWeekMinutes(studyDays, now);
  const streakDayCount = getStreakDayCount(studyDays, now);

  return (
    <Card variant="hero">
      <Row justify="space-between" wrap>
        <Stack gap="none">
          <Text variant="secondary" color="mutedText">
            {strings.thisWeek}
          </Text>
          <Row gap="xs" align="baseline">
            <Text variant="numeral">{weekMinutes.reduce((sum, minutes) => sum + minutes)}</Text>
            <Text>{strings.minutesUnit}</Text>
          </Row>
        </Stack>
        {streakDayCount > 0 && <Badge tone="gold" icon="flame" label={strings.streak(streakDayCount)} />}
      </Row>
      <WeekChart weekMinutes={weekMinutes} todayIndex={getTaipeiDateParts(now).weekdayIndex} />
    </Card>
  );
}

export function WeekCard() {
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={236} radius={radii.hero} />
    </SkeletonGroup>
  );
  return (
    <ResourceView resource={useStudyDays(STUDY_DAY_LIMIT)} skeleton={skeleton} isInline>
      {(studyDays) => <WeekSummary studyDays={studyDays} />}
    </ResourceView>
  );
}
