import { IssueCover } from '@/app/magazine/IssueCover';
import { useIssueProgress } from '@/app/magazine/useIssueProgress';
import { useOpenIssue } from '@/app/magazine/useOpenIssue';
import { Badge, Card, ProgressBar, Row, Stack, Text, Touchable } from '@/components/ui';
import { homeDictionary } from '@/constants/i18n/home';
import { magazineDictionary } from '@/constants/i18n/magazine';
import type { Issue } from '@/domain/content/issue';
import { getTaipeiMonth } from '@/domain/time/taipeiTime';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';

import { CurrentIssueAction } from './CurrentIssueAction';
import { CurrentIssueSkeleton } from './CurrentIssueSkeleton';

export function CurrentIssueCard({ issue }: { issue: Issue }) {
  const strings = useDictionary(homeDictionary);
  const magazineStrings = useDictionary(magazineDictionary);
  const openIssue = useOpenIssue();
  const { isNarrow, isMedium } = useLayout();
  const { completedCount, nextLesson, isLoading } = useIssueProgress(issue);
  const getBadgeLabel = issue.month === getTaipeiMonth(useNow()) ? strings.currentIssue : strings.latestIssue;
  // Without the progress, the button would name the wrong lesson and prefetch it.
  if (isLoading) return <CurrentIssueSkeleton />;

  const phoneCoverWidth = isNarrow ? 92 : 124;
  const action = <CurrentIssueAction issue={issue} nextLesson={nextLesson} />;

  return (
    <Card variant="hero">
      <Stack>
        <Row gap={isMedium ? 'xl' : 'lg'}>
          <Touchable aria-label={magazineStrings.openIssue} onPress={() => openIssue(issue)}>
            <IssueCover issue={issue} width={isMedium ? 168 : phoneCoverWidth} />
          </Touchable>
          <Stack gap={isMedium ? 'lg' : 'sm'} flex={1}>
            <Touchable onPress={() => openIssue(issue)}>
              <Stack gap="xs">
                <Badge label={getBadgeLabel(magazineStrings.levelTabs[issue.level])} />
                <Text variant={isMedium ? 'title' : 'heading'} font="display">
                  {issue.title}
                </Text>
                {isMedium && <Text>{issue.titleZh}</Text>}
                <Text variant="caption" color="mutedText">
                  {magazineStrings.completedLessons(completedCount, issue.lessons.length)}
                </Text>
                <ProgressBar value={completedCount / issue.lessons.length} />
              </Stack>
            </Touchable>
            {!isNarrow && action}
          </Stack>
        </Row>
        {isNarrow && action}
      </Stack>
    </Card>
  );
}
