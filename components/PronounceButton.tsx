import { IconButton } from '@/components/ui';
import { wordsDictionary } from '@/constants/i18n/words';
import { useDictionary } from '@/hooks/useDictionary';

export function PronounceButton({ term, onPress }: { term: string; onPress: () => void }) {
  const label = useDictionary(wordsDictionary).pronounce(term);
  return <IconButton icon="volume-high" color="accent" label={label} onPress={onPress} />;
}
