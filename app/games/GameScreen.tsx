import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { EmptyState, ErrorState, LockedState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { gamesDictionary } from '@/constants/i18n/games';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { radii } from '@/constants/layout';
import { AppError, getErrorCode } from '@/domain/AppError';
import { ebookIssueSchema } from '@/domain/content/ebookIssue';
import { identifierSchema } from '@/domain/identifier';
import { useDocument } from '@/hooks/data/useDocument';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';

import { Game } from './Game';

const NOT_FOUND_ERROR = new AppError('notFound', 'The issue does not exist or is not published.');

export function GameScreen({ route }: StaticScreenProps<{ issueId: string }>) {
  const strings = useDictionary(gamesDictionary);
  const { browseLibrary } = useDictionary(magazineDictionary);
  const navigation = useNavigation();
  const access = useAccess();
  const issueId = identifierSchema.safeParse(route.params.issueId).data;
  const content = useDocument(
    issueId && access.hasAccess ? `ebookIssues/${issueId}` : null,
    ebookIssueSchema,
  );
  const issue = content.data;
  if (access.hasAccess && issue && issue.wordList.length > 0) return <Game key={issue.id} issue={issue} />;

  function renderState() {
    if (access.state === 'denied') {
      const openPlans = () => navigation.navigate('Subscription', { feature: 'game' });
      return <LockedState message={strings.lockedMessage} onSubscribe={openPlans} />;
    }
    const browse = {
      label: browseLibrary,
      onPress: () => navigation.navigate('Tabs', { screen: 'Magazines' }, { pop: true }),
    };
    // The rules deny an issue that is missing or withdrawn.
    if (!issueId || issue === null || getErrorCode(content.error) === 'accessDenied')
      return <ErrorState error={NOT_FOUND_ERROR} action={browse} />;
    if (issue)
      return <EmptyState title={strings.noWordsTitle} message={strings.noWordsMessage} action={browse} />;
    const { error, refetch } = access.hasAccess ? content : access;
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return (
      <SkeletonGroup>
        <Skeleton height={140} radius={radii.hero} />
        <Skeleton height={104} radius={radii.card} />
        <Skeleton height={104} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  return (
    <Screen title={strings.title} width="narrow">
      {renderState()}
    </Screen>
  );
}
