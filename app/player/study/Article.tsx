import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FramePages } from '@/components/pageFrame/FramePages';
import type { FrameConnection } from '@/components/pageFrame/frameProtocol';
import { PageFrame } from '@/components/pageFrame/PageFrame';
import { useStyleVariables } from '@/components/pageFrame/useStyleVariables';
import { playerDictionary } from '@/constants/i18n/player';
import { radii, spacing } from '@/constants/layout';
import { type ArticleParagraph, listPictureKeys } from '@/domain/article/articleParagraph';
import type { PageMessage } from '@/domain/article/pageMessage';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { usePlayer } from '../PlayerContext';
import { articlePageStyles, renderArticlePage } from './renderArticlePage';
import { SentencesSkeleton } from './StudySkeleton';
import { listArticleWords } from './videoWords';
import { useWordLookup } from './WordLookup';

interface ArticleProps {
  paragraphs: ArticleParagraph[];
  /** The player's keyboard shortcuts, which also apply with the focus in the article. */
  shortcuts?: Record<string, () => void>;
}

/** A lesson's article, as one page in a frame. It fills its parent and scrolls itself. */
export function Article(props: ArticleProps) {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  const [connection, setConnection] = useState<FrameConnection | null>(null);
  return (
    <View style={styles.paper}>
      <PageFrame
        title={strings.tabs.article}
        stylesheet={articlePageStyles}
        connection={connection}
        onConnect={setConnection}
      />
      {connection ? (
        <ArticlePage connection={connection} {...props} />
      ) : (
        <SentencesSkeleton style={[StyleSheet.absoluteFill, styles.skeleton]} />
      )}
    </View>
  );
}

function ArticlePage({
  connection,
  paragraphs,
  shortcuts = {},
}: ArticleProps & { connection: FrameConnection }) {
  const language = useLanguage();
  const { video } = usePlayer();
  const { glossaryIndex, selection, selectWord, showWordList, clearSelection } = useWordLookup();
  const [areTranslationsShown, setAreTranslationsShown] = useState(false);
  const variables = useStyleVariables(video.id);
  const htmlByIndex = useMemo(
    () => ({ 0: renderArticlePage(video, paragraphs, { glossaryIndex, language, areTranslationsShown }) }),
    [video, paragraphs, glossaryIndex, language, areTranslationsShown],
  );
  const selectionMessage = useMemo((): PageMessage | null => {
    if (selection?.tab !== 'article') return null;
    const { textIndex, word } = selection;
    return { type: 'selectWord', pageIndex: 0, paragraphIndex: textIndex, startIndex: word.startIndex };
  }, [selection]);

  function handleMessage(message: PageMessage) {
    if (message.type === 'clearSelection') return clearSelection();
    if (message.type === 'toggleTranslations') return setAreTranslationsShown(!areTranslationsShown);
    if (message.type !== 'listWords' && message.type !== 'selectWord') return;

    const paragraph = paragraphs[message.paragraphIndex];
    if (!paragraph) return;
    const words = listArticleWords(video, paragraph, glossaryIndex);
    if (message.type === 'listWords') return showWordList(words);
    const word = words.find(({ startIndex }) => startIndex === message.startIndex);
    if (word) selectWord({ tab: 'article', textIndex: message.paragraphIndex, word });
  }

  return (
    <FramePages
      connection={connection}
      variables={variables}
      pageCount={1}
      pageIndex={0}
      htmlByIndex={htmlByIndex}
      pictureKeys={listPictureKeys(paragraphs)}
      selection={selectionMessage}
      shortcuts={shortcuts}
      onMessage={handleMessage}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    flex: 1,
    overflow: 'hidden',
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  skeleton: { padding: spacing.lg },
}));
