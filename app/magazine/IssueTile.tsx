import { StyleSheet } from 'react-native';

import { Badge, Icon, ProgressBar, Row, Text, Touchable } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { radii, spacing } from '@/constants/layout';
import type { Issue } from '@/domain/content/issue';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

import { IssueCover } from './IssueCover';
import { useIssueProgress } from './useIssueProgress';
import { useOpenIssue } from './useOpenIssue';

export function IssueTile({ issue, isCurrent }: { issue: Issue; isCurrent: boolean }) {
  const strings = useDictionary(magazineDictionary);
  const month = useFormatters().formatMonth(issue.month);
  const openIssue = useOpenIssue();
  const { completedCount, nextLesson } = useIssueProgress(issue);
  const isCompleted = nextLesson === null;
  const completionMark = useLayout().isNarrow ? (
    <Icon name="checkmark-circle" size={22} color="success" />
  ) : (
    <Badge tone="success" label={strings.issueCompleted} />
  );

  return (
    <Touchable
      aria-label={`${issue.title}, ${month}, ${strings.completedLessons(completedCount, issue.lessons.length)}`}
      onPress={() => openIssue(issue)}
      style={styles.tile}
    >
      <IssueCover issue={issue} />
      <Row gap="xs" justify="space-between" wrap style={styles.caption}>
        <Text variant="secondary" font="bold">
          {month}
        </Text>
        {isCompleted && completionMark}
        {!isCompleted && isCurrent && <Badge tone="gold" label={strings.thisMonth} />}
      </Row>
      <ProgressBar value={completedCount / issue.lessons.length} tone={isCompleted ? 'success' : 'accent'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, borderRadius: radii.small },
  caption: { flexGrow: 1, alignContent: 'center', minHeight: 28, marginTop: spacing.xs },
});
