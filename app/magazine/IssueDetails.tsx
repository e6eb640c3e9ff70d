import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button, Screen, SectionHeader, Stack } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { spacing } from '@/constants/layout';
import type { Issue } from '@/domain/content/issue';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';

import { CompletionBar } from './CompletionBar';
import { IssueMaterials } from './IssueMaterials';
import { IssueSummary } from './IssueSummary';
import { LessonGrid } from './LessonGrid';
import { LessonList } from './LessonList';
import { NextLessonButton } from './NextLessonButton';
import { useIssueProgress } from './useIssueProgress';

/** The main action is at the bottom of a phone, and beside the cover on a larger screen. */
export function IssueDetails({ issue }: { issue: Issue }) {
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const { isMedium } = useLayout();
  const isLocked = useAccess().state === 'denied';
  const { completedCount, nextLesson, isLoading } = useIssueProgress(issue);

  const openPlans = () => navigation.navigate('Subscription', { feature: 'lesson' });
  const action = isLocked ? (
    <Button icon="lock-open" label={strings.unlockIssue} onPress={openPlans} />
  ) : (
    !isLoading && nextLesson && <NextLessonButton progress={nextLesson} />
  );

  return (
    <Screen width="full" title={strings.issueTitle(formatMonth(issue.month))} footer={!isMedium && action}>
      <IssueSummary issue={issue}>
        {isMedium && (
          <Stack style={styles.progress}>
            <CompletionBar completedCount={completedCount} lessonCount={issue.lessons.length} />
            {action}
          </Stack>
        )}
      </IssueSummary>
      <IssueMaterials issue={issue} />
      <SectionHeader title={strings.lessons} />
      {isMedium ? <LessonGrid issue={issue} /> : <LessonList issue={issue} shouldPrefetch />}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { maxWidth: 360, marginTop: spacing.sm } });
