import type { StaticScreenProps } from '@react-navigation/native';

import { ErrorState, Row, Screen, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { radii } from '@/constants/layout';
import { AppError, getErrorCode } from '@/domain/AppError';
import { issueSchema } from '@/domain/content/issue';
import { identifierSchema } from '@/domain/identifier';
import { useDocument } from '@/hooks/data/useDocument';
import { useDictionary } from '@/hooks/useDictionary';

import { COVER_ASPECT_RATIO } from './IssueCover';
import { IssueDetails } from './IssueDetails';
import { getIssuePath } from './issueQueries';
import { useCoverWidth } from './useCoverWidth';
import { useOpenLibrary } from './useOpenLibrary';

const NOT_FOUND_ERROR = new AppError('notFound', 'The issue does not exist or is not published.');

function IssueSkeleton() {
  const coverWidth = useCoverWidth();
  return (
    <SkeletonGroup>
      <Row gap="lg" align="flex-end">
        <Skeleton width={coverWidth} height={coverWidth / COVER_ASPECT_RATIO} />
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
  const openLibrary = useOpenLibrary();
  const issueId = identifierSchema.safeParse(route.params.issueId).data;
  const { data: issue, error, refetch } = useDocument(issueId ? getIssuePath(issueId) : null, issueSchema);

  // The rules deny an issue that is missing or withdrawn.
  if (!issueId || issue === null || getErrorCode(error) === 'accessDenied') {
    return (
      <Screen width="full">
        <ErrorState error={NOT_FOUND_ERROR} action={{ label: strings.browseLibrary, onPress: openLibrary }} />
      </Screen>
    );
  }
  if (issue) return <IssueDetails issue={issue} />;
  return (
    <Screen width="full">{error ? <ErrorState error={error} onRetry={refetch} /> : <IssueSkeleton />}</Screen>
  );
}
