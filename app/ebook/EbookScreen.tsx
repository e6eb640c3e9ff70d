import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { useGatedDocuments } from '@/app/player/useGatedDocuments';
import { ErrorState, LockedState, OfflineState, Screen } from '@/components/ui';
import { useScreenLayout } from '@/components/ui/useScreenLayout';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { getErrorCode } from '@/domain/AppError';
import { ebookIssueSchema } from '@/domain/content/ebookIssue';
import { issueSchema } from '@/domain/content/issue';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { CoverSkeleton } from './CoverSkeleton';
import { EbookReader } from './EbookReader';
import { useSavedReaderStore } from './readerStore';

const EBOOKS = { name: 'ebookIssues', schema: ebookIssueSchema };
const ISSUES = { name: 'issues', schema: issueSchema };

export function EbookScreen({ route }: StaticScreenProps<{ issueId: string }>) {
  const { issueId } = route.params;
  const strings = useDictionary(ebookDictionary);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { bottomInset } = useScreenLayout();
  const store = useSavedReaderStore();
  const { content: ebook, summary: lockedIssue, error, refetch } = useGatedDocuments(issueId, EBOOKS, ISSUES);
  const errorCode = error && getErrorCode(error);
  const isMissing = errorCode === 'notFound';
  const isReadable = ebook !== undefined && !isMissing;
  useStudyTimer({ isStudying: isReadable });

  if (isReadable && store) {
    return (
      <Screen title={ebook.title} body="list" width="wide">
        <EbookReader
          key={issueId}
          ebook={ebook}
          store={store}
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
    if (isMissing) return <ErrorState error={error} />;
    if (isReadable) return <CoverSkeleton />;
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
    return error ? <ErrorState error={error} onRetry={refetch} /> : <CoverSkeleton />;
  }

  return (
    <Screen title={lockedIssue?.title ?? strings.title} width="wide">
      {renderState()}
    </Screen>
  );
}
