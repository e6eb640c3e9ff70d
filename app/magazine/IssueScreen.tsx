import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { DownloadTiles } from '@/app/downloads/DownloadTiles';
import { Button, ErrorState, Row, Screen, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { radii } from '@/constants/layout';
import { AppError, getErrorCode } from '@/domain/AppError';
import { issueSchema } from '@/domain/content/issue';
import { identifierSchema } from '@/domain/identifier';
import { useDocument } from '@/hooks/data/useDocument';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';

import { getIssuePath } from './issueQueries';
import { IssueSummary } from './IssueSummary';
import { LessonList } from './LessonList';
import { StudyTiles } from './StudyTiles';

const NOT_FOUND_ERROR = new AppError('notFound', 'The issue does not exist or is not published.');

function IssueSkeleton() {
  return (
    <SkeletonGroup>
      <Row gap="lg" align="flex-end">
        <Skeleton width={112} height={149} />
        <Stack gap="sm" flex={1}>
          <Skeleton width="30%" height={24} />
          <Skeleton height={28} />
          <Skeleton width="70%" />
        </Stack>
      </Row>
      <Skeleton height={136} radius={radii.card} />
      <Skeleton height={290} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function IssueScreen({ route }: StaticScreenProps<{ issueId: string }>) {
  const strings = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const { formatMonth } = useFormatters();
  const isLocked = useAccess().state === 'denied';
  const issueId = identifierSchema.safeParse(route.params.issueId).data;
  const { data: issue, error, refetch } = useDocument(issueId ? getIssuePath(issueId) : null, issueSchema);

  // The rules deny an issue that is missing or withdrawn.
  if (!issueId || issue === null || getErrorCode(error) === 'accessDenied') {
    const browse = () => navigation.navigate('Tabs', { screen: 'Magazines' }, { pop: true });
    return (
      <Screen>
        <ErrorState error={NOT_FOUND_ERROR} action={{ label: strings.browseLibrary, onPress: browse }} />
      </Screen>
    );
  }
  if (!issue)
    return <Screen>{error ? <ErrorState error={error} onRetry={refetch} /> : <IssueSkeleton />}</Screen>;

  return (
    <Screen
      title={strings.issueTitle(formatMonth(issue.month))}
      footer={
        isLocked && (
          <Button
            icon="lock-open"
            label={strings.unlockIssue}
            onPress={() => navigation.navigate('Subscription', { feature: 'lesson' })}
          />
        )
      }
    >
      <IssueSummary issue={issue} />
      <DownloadTiles issue={issue} />
      <StudyTiles issueId={issue.id} />
      <LessonList issue={issue} />
    </Screen>
  );
}
