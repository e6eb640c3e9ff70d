import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/app/player/useBackButton';
import { FadeIn } from '@/components/ui';
import { WordCard } from '@/components/WordCard';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { columnWidths, spacing } from '@/constants/layout';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';

import { ContentsSheet } from './ContentsSheet';
import { CoverSkeleton } from './CoverSkeleton';
import { FrameContent } from './frame/FrameContent';
import { PageFrame } from './frame/PageFrame';
import { ReaderBar } from './ReaderBar';
import type { ReaderStore } from './readerStore';
import { ReadingOptionsSheet } from './ReadingOptionsSheet';
import { type ReaderLinks, useReader } from './useReader';

interface EbookReaderProps {
  ebook: EbookIssue;
  store: ReaderStore;
  /** Without it, the pages have no buttons to the lessons or the game. */
  links?: ReaderLinks;
  bottomInset?: number;
}

/** The pages of an issue with their controls. It fills its parent. */
export function EbookReader({ ebook, store, links, bottomInset = 0 }: EbookReaderProps) {
  const styles = useStyles();
  const strings = useDictionary(ebookDictionary);
  const reader = useReader(ebook, store, links);
  const { connection, selection, pageIndex, openPage, clearSelection } = reader;
  const [openSheet, setOpenSheet] = useState<'contents' | 'options' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const origin = { source: { type: 'ebook', issueId: ebook.issueId }, sourceTitle: ebook.title } as const;

  useBackButton(selection !== null, clearSelection);
  useKeyboardShortcuts({
    ArrowLeft: () => openPage(pageIndex - 1),
    ArrowRight: () => openPage(pageIndex + 1),
    Escape: clearSelection,
  });

  return (
    <View style={styles.fill}>
      <View style={styles.paper}>
        <PageFrame title={strings.title} onMessage={reader.handleMessage} />
        {connection ? (
          <FrameContent
            connection={connection}
            ebook={ebook}
            store={store}
            reader={reader}
            hasLinks={!!links}
          />
        ) : (
          <View style={StyleSheet.absoluteFill}>
            <CoverSkeleton />
          </View>
        )}
      </View>
      <View style={[styles.controls, { paddingBottom: Math.max(bottomInset, spacing.sm) }]}>
        {selection && (
          <FadeIn>
            <WordCard
              text={selection.word.text}
              entry={selection.word.entry}
              origin={{ ...origin, sentence: selection.word.sentence }}
              onClose={clearSelection}
            />
          </FadeIn>
        )}
        <ReaderBar
          reader={reader}
          onOpenContents={() => setOpenSheet('contents')}
          onOpenOptions={() => setOpenSheet('options')}
        />
      </View>
      {openSheet === 'contents' && <ContentsSheet reader={reader} onClose={closeSheet} />}
      {openSheet === 'options' && <ReadingOptionsSheet store={store} onClose={closeSheet} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  paper: {
    flex: 1,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  controls: {
    width: '100%',
    maxWidth: columnWidths.narrow,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
