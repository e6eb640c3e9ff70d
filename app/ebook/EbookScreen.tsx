import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { getIssuePath } from '@/app/magazine/issueQueries';
import { useOpenLibrary } from '@/app/magazine/useOpenLibrary';
import { ErrorState, LockedState, OfflineState, Screen } from '@/components/ui';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { getErrorCode } from '@/domain/AppError';
import { issueSchema } from '@/domain/content/issue';
import { identifierSchema } from '@/domain/identifier';
import { useDocument } from '@/hooks/data/useDocument';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { EbookReader } from './EbookReader';
import { useSavedReaderStore } from './readerStore';
import { useEbookIssue } from './useEbookIssue';

export function EbookScreen({ route }: StaticScreenProps<{ issueId: string }>) {
  const { issueId } = route.params;
  const strings = useDictionary(ebookDictionary);
  const navigation = useNavigation();
  const browse = { label: useDictionary(magazineDictionary).browseLibrary, onPress: useOpenLibrary() };
  const isOnline = useIsOnline();
  const { bottomInset } = useScreenLayout();
  const store = useSavedReaderStore();
  const { content: ebook, summary: lockedIssue, error, refetch } = useEbookIssue(issueId);
  // The catalog is stored on the device, so its title and cover show while the e-book loads.
  const isValidId = identifierSchema.safeParse(issueId).success;
  const issue = useDocument(isValidId ? getIssuePath(issueId) : null, issueSchema).data;
  const title = (ebook ?? issue)?.title ?? strings.title;
  const errorCode = error && getErrorCode(error);
  const isLoading = isOnline && !error && !lockedIssue;
  useStudyTimer({ isStudying: ebook !== undefined });

  if (ebook || isLoading) {
    return (
      <Screen title={title} body="list" width="full">
        <EbookReader
          key={issueId}
          ebook={ebook}
          store={store}
          coverKey={(ebook ?? issue)?.coverKey}
          bottomInset={bottomInset}
          links={{
            openLesson: (lessonId) => navigation.navigate('Lesson', { lessonId }),
            openGame: () => navigation.navigate('Game', { issueId }),
          }}
        />
      </Screen>
    );
  }

  function renderState() {
    if (errorCode === 'notFound') return <ErrorState error={error} action={browse} />;
    if (lockedIssue) {
      const openPaywall = () => navigation.navigate('Subscription', { feature: 'ebook' });
      return (
        <LockedState illustration="open-book" message={strings.lockedMessage} onSubscribe={openPaywall} />
      );
    }
    if (!isOnline || errorCode === 'offline') {
      return (
        <OfflineState
          message={strings.offlineMessage}
          onRetry={refetch}
          secondaryAction={{ label: strings.seeDownloads, onPress: () => navigation.navigate('Downloads') }}
        />
      );
    }
    return <ErrorState error={error} onRetry={refetch} />;
  }

  return (
    <Screen title={title} width="full">
      {renderState()}
    </Screen>
  );
}
