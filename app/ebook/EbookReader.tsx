import { useState } from 'react';
import { View } from 'react-native';

import { FramePicture } from '@/components/pageFrame/FrameAssets';
import type { FrameConnection } from '@/components/pageFrame/frameProtocol';
import { PageFrame } from '@/components/pageFrame/PageFrame';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { columnWidths, sizes, spacing } from '@/constants/layout';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { OpeningCover } from './OpeningCover';
import { pageStyles } from './pages/pageStyles';
import { ReaderControls } from './ReaderControls';
import type { ReaderStore } from './readerStore';
import type { ReaderLinks } from './useReader';

interface EbookReaderProps {
  /** Undefined while it loads. The frame starts meanwhile. */
  ebook: EbookIssue | undefined;
  store: ReaderStore | null;
  /** The cover to show until the first page is rendered. */
  coverKey?: string;
  /** Without it, the pages have no buttons to the lessons or the game. */
  links?: ReaderLinks;
  bottomInset?: number;
}

/** The pages of an issue with their controls. It fills its parent. */
export function EbookReader({ ebook, store, coverKey, links, bottomInset = 0 }: EbookReaderProps) {
  const styles = useStyles();
  const strings = useDictionary(ebookDictionary);
  const [connection, setConnection] = useState<FrameConnection | null>(null);

  return (
    <View style={styles.fill}>
      <View style={styles.paper}>
        <OpeningCover coverKey={coverKey} isLoading={!connection || !ebook} />
        <PageFrame
          title={strings.title}
          stylesheet={pageStyles}
          connection={connection}
          onConnect={setConnection}
        />
        {connection && coverKey && <FramePicture connection={connection} mediaKey={coverKey} />}
      </View>
      <View style={[styles.controls, { marginBottom: Math.max(bottomInset, spacing.sm) }]}>
        {ebook && store && (
          <ReaderControls connection={connection} ebook={ebook} store={store} links={links} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  paper: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  controls: {
    width: '100%',
    maxWidth: columnWidths.narrow,
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
}));
