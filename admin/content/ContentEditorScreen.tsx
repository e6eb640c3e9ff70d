import { useCallback } from 'react';

import { ErrorState, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii } from '@/constants/layout';
import { contentIdSchema } from '@/domain/publishing/sourceFields';
import { useLanguage } from '@/hooks/useLanguage';

import type { EditorKind } from '../kinds/EditorKind';
import { findEditorKind } from '../kinds/editorKinds';
import type { BackOfficeScreenProps } from '../navigation/routes';
import { ContentEditor } from './ContentEditor';
import { NotFoundScreen } from './NotFoundScreen';
import { useOpenedContent } from './useOpenedContent';

export function ContentEditorScreen({ route, navigation }: BackOfficeScreenProps<'ContentEditor'>) {
  const { kind: kindName, contentId } = route.params;
  const kind = findEditorKind(kindName);
  const close = useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('ContentList', { kind: kindName });
  }, [navigation, kindName]);

  if (!kind || !contentIdSchema.safeParse(contentId).success) return <NotFoundScreen />;
  return <ContentLoader key={`${kindName}/${contentId}`} kind={kind} contentId={contentId} onClose={close} />;
}

function ContentLoader({
  kind,
  contentId,
  onClose,
}: {
  kind: EditorKind;
  contentId: string;
  onClose: () => void;
}) {
  const language = useLanguage();
  const { data: content, error, refetch } = useOpenedContent(kind, contentId);
  if (content) return <ContentEditor content={content} onClose={onClose} />;
  return (
    <Screen title={kind.label[language]} width="wide" onBack={onClose}>
      {error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={320} radius={radii.card} />
          <Skeleton height={200} radius={radii.card} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
