import { StyleSheet, View } from 'react-native';

import { CatalogImage } from '@/components/CatalogImage';
import { Badge, Illustration, type IllustrationName, ListRow, Sheet, Text } from '@/components/ui';
import { ebookDictionary } from '@/constants/i18n/ebook';
import { radii, spacing } from '@/constants/layout';
import type { ReaderPage } from '@/domain/ebook/readerPages';
import { useDictionary } from '@/hooks/useDictionary';

import type { Reader } from './useReader';

const ILLUSTRATIONS: Record<ReaderPage['type'], IllustrationName> = {
  cover: 'crescent-moon',
  contents: 'open-book',
  article: 'newspaper',
  quiz: 'pencil',
  wordList: 'input-latin-letters',
  closing: 'party-popper',
};

function PageThumbnail({ page }: { page: ReaderPage }) {
  return (
    <View style={styles.thumbnail}>
      {page.type === 'article' && page.pictureKey ? (
        <CatalogImage mediaKey={page.pictureKey} aspectRatio={1} style={styles.picture} />
      ) : (
        <Illustration name={ILLUSTRATIONS[page.type]} size={28} />
      )}
    </View>
  );
}

export function ContentsSheet({ reader, onClose }: { reader: Reader; onClose: () => void }) {
  const strings = useDictionary(ebookDictionary);

  function getTitles(page: ReaderPage): { title: string; subtitle?: string } {
    if (page.type === 'article') return { title: page.title, subtitle: page.titleZh };
    if (page.type === 'quiz') return { title: strings.quiz, subtitle: page.title };
    return { title: strings.pageTitles[page.type] };
  }

  return (
    <Sheet isVisible title={strings.pageTitles.contents} onClose={onClose}>
      <View>
        {reader.pages.map((page, index) => (
          <ListRow
            key={page.id}
            {...getTitles(page)}
            leading={<PageThumbnail page={page} />}
            trailing={
              index === reader.pageIndex ? (
                <Badge tone="accent" label={strings.currentPage} />
              ) : (
                <Text font="display" color="mutedText" aria-label={strings.pageNumber(index + 1)}>
                  {index + 1}
                </Text>
              )
            }
            hasChevron={false}
            style={styles.row}
            onPress={() => {
              onClose();
              reader.openPage(index);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  thumbnail: { width: 44, alignItems: 'center' },
  picture: { width: '100%', borderRadius: radii.small },
});
