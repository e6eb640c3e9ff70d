import { IconButton, ProgressBar, Row, Stack, Text, useAnnouncement } from '@/components/ui';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { useDictionary } from '@/hooks/useDictionary';

import type { Reader } from './useReader';

interface ReaderBarProps {
  reader: Reader;
  onOpenContents: () => void;
  onOpenOptions: () => void;
}

export function ReaderBar({ reader, onOpenContents, onOpenOptions }: ReaderBarProps) {
  const strings = useDictionary(ebookDictionary);
  const { pages, pageIndex, openPage } = reader;
  const pageNumber = pageIndex + 1;
  const position = strings.pagePosition(pageNumber, pages.length);
  useAnnouncement(position);

  return (
    <Row gap="xs">
      <IconButton icon="list" label={strings.pageTitles.contents} onPress={onOpenContents} />
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={strings.previousPage}
        disabled={pageIndex === 0}
        onPress={() => openPage(pageIndex - 1)}
      />
      <Stack gap="xs" flex={1}>
        <Text variant="caption" font="bold" color="mutedText" align="center">
          {pageNumber} / {pages.length}
        </Text>
        <ProgressBar value={pageNumber / pages.length} label={position} height={4} />
      </Stack>
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={strings.nextPage}
        disabled={pageNumber === pages.length}
        onPress={() => openPage(pageIndex + 1)}
      />
      <IconButton icon="text" label={strings.readingOptions} onPress={onOpenOptions} />
    </Row>
  );
}
