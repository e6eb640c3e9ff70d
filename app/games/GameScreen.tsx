import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { useEbookIssue } from '@/app/ebook/useEbookIssue';
import { useOpenLibrary } from '@/app/magazine/useOpenLibrary';
import {
  EmptyState,
  ErrorState,
  LockedState,
  OfflineState,
  Row,
  Screen,
  Skeleton,
  SkeletonGroup,
  Stack,
} from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { radii } from '@/constants/layout';
import { getErrorCode } from '@/domain/AppError';
import { useDictionary } from '@/hooks/useDictionary';

import { Game } from './Game';

function MenuSkeleton() {
  return (
    <SkeletonGroup>
      <Row gap="lg">
        <Skeleton width={96} height={128} />
        <Stack gap="sm" flex={1}>
          <Skeleton width="70%" height={28} />
          <Skeleton width="50%" />
        </Stack>
      </Row>
      <Skeleton height={104} radius={radii.hero} />
      <Skeleton height={104} radius={radii.hero} />
      <Skeleton width={96} height={24} />
      <Skeleton height={66} radius={radii.card} />
      <Skeleton height={66} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function GameScreen({ route }: StaticScreenProps<{ issueId: string }>) {
  const strings = useDictionary(gamesDictionary);
  const { browseLibrary } = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const browse = { label: browseLibrary, onPress: useOpenLibrary() };
  const { content: issue, summary: lockedIssue, error, refetch } = useEbookIssue(route.params.issueId);
  if (issue && issue.wordList.length > 0) return <Game key={issue.id} issue={issue} />;

  function renderState() {
    if (lockedIssue) {
      const openPlans = () => navigation.navigate('Subscription', { feature: 'game' });
      return <LockedState message={strings.lockedMessage} onSubscribe={openPlans} />;
    }
    if (issue)
      return <EmptyState title={strings.noWordsTitle} message={strings.noWordsMessage} action={browse} />;
    if (!error) return <MenuSkeleton />;
    if (getErrorCode(error) === 'notFound') return <ErrorState error={error} action={browse} />;
    if (getErrorCode(error) !== 'offline') return <ErrorState error={error} onRetry={refetch} />;
    const review = { label: strings.openReview, onPress: () => navigation.navigate('Review') };
    return <OfflineState message={strings.offlineMessage} onRetry={refetch} secondaryAction={review} />;
  }

  return (
    <Screen title={strings.title} width="full">
      {renderState()}
    </Screen>
  );
}
