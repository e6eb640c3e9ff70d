import { StyleSheet } from 'react-native';

import { Badge, Card, Row, Stack, Text, Touchable } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { radii, spacing } from '@/constants/layout';
import type { Issue } from '@/domain/content/issue';
import { getTaipeiMonth } from '@/domain/time/taipeiTime';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';

import { CompletionBar } from './CompletionBar';
import { IssueCardAction } from './IssueCardAction';
import { IssueCardSkeleton } from './IssueCardSkeleton';
import { IssueCover } from './IssueCover';
import { useCoverWidth } from './useCoverWidth';
import { useIssueProgress } from './useIssueProgress';
import { useOpenIssue } from './useOpenIssue';

/** Features the newest issue of a level, with the button for its next lesson. */
export function IssueCard({ issue }: { issue: Issue }) {
  const strings = useDictionary(magazineDictionary);
  const { shortLevels } = useDictionary(commonDictionary);
  const openIssue = useOpenIssue();
  const { isNarrow, isMedium } = useLayout();
  const coverWidth = useCoverWidth();
  const { completedCount, nextLesson, isLoading } = useIssueProgress(issue);
  const getBadgeLabel = issue.month === getTaipeiMonth(useNow()) ? strings.currentIssue : strings.latestIssue;
  // Without the progress, the button would name the wrong lesson and prefetch it.
  if (isLoading) return <IssueCardSkeleton />;

  const action = <IssueCardAction issue={issue} nextLesson={nextLesson} />;
  return (
    <Card variant="hero" style={[styles.card, isMedium && styles.largeCard]}>
      <Row gap={isMedium ? 'xl' : 'lg'}>
        <Touchable aria-label={strings.openIssue} onPress={() => openIssue(issue)} style={styles.target}>
          <IssueCover issue={issue} width={coverWidth} />
        </Touchable>
        <Stack gap={isMedium ? 'lg' : 'sm'} flex={1}>
          <Touchable onPress={() => openIssue(issue)} style={styles.target}>
            <Stack gap={isMedium ? 'sm' : 'xs'}>
              <Badge label={getBadgeLabel(shortLevels[issue.level])} />
              <Text variant="heading" size={isMedium ? 32 : undefined} font="display">
                {issue.title}
              </Text>
              {isMedium && <Text>{issue.titleZh}</Text>}
              <CompletionBar completedCount={completedCount} lessonCount={issue.lessons.length} />
            </Stack>
          </Touchable>
          {!isNarrow && action}
        </Stack>
      </Row>
      {isNarrow && action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  largeCard: { padding: spacing.xl },
  target: { borderRadius: radii.small },
});
