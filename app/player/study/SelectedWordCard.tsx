import type { StyleProp, ViewStyle } from 'react-native';

import { FadeIn } from '@/components/ui';
import { WordCard } from '@/components/WordCard';

import { useBackButton } from '@/hooks/useBackButton';
import { useWordLookup } from './WordLookup';

export function SelectedWordCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { selection, clearSelection } = useWordLookup();
  useBackButton(selection !== null, clearSelection);
  if (!selection) return null;

  return (
    <FadeIn style={style}>
      <WordCard {...selection.word} onClose={clearSelection} />
    </FadeIn>
  );
}
