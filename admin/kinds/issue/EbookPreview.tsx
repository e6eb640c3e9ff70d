import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EbookReader } from '@/app/ebook/EbookReader';
import { createUnsavedReaderStore } from '@/app/ebook/readerStore';
import { WordCard } from '@/components/WordCard';
import type { EbookIssue } from '@/domain/content/ebookIssue';
import { convertListedWord } from '@/domain/ebook/listedWord';

/** The learners' reader, without its links and its saving of progress. */
export function EbookPreview({ ebook }: { ebook: EbookIssue }) {
  const [store] = useState(createUnsavedReaderStore);
  return (
    <View style={styles.reader}>
      <EbookReader ebook={ebook} store={store} />
    </View>
  );
}

export function WordListPreview({ ebook }: { ebook: EbookIssue }) {
  const source = { type: 'ebook', issueId: ebook.issueId } as const;
  return ebook.wordList
    .map(convertListedWord)
    .map(({ text, entry, sentence }, index) => (
      <WordCard
        key={index}
        text={text}
        entry={entry}
        origin={{ sentence, source, sourceTitle: ebook.title }}
      />
    ));
}

const styles = StyleSheet.create({ reader: { height: 640 } });
