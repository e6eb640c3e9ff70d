import { PronounceButton } from '@/components/PronounceButton';
import { ListRow } from '@/components/ui';
import type { WordListEntry } from '@/domain/content/ebookIssue';
import type { usePronunciation } from '@/hooks/usePronunciation';

interface WordRowProps {
  entry: WordListEntry;
  /** One for the whole list, because each call of the hook creates an audio player. */
  pronounce: ReturnType<typeof usePronunciation>;
}

export function WordRow({ entry: { word, zh, audioKey }, pronounce }: WordRowProps) {
  return (
    <ListRow
      title={word}
      subtitle={zh}
      action={<PronounceButton term={word} onPress={() => pronounce({ term: word, audioKey })} />}
    />
  );
}
