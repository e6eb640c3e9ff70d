import type { StyleProp, ViewStyle } from 'react-native';

import { FadeIn } from '@/components/ui';
import { WordCard } from '@/components/WordCard';

import { getVideoReference } from '../PlayableVideo';
import { usePlayer } from '../PlayerContext';
import { useBackButton } from '../useBackButton';
import { useWordLookup } from './WordLookup';

export function SelectedWordCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const { video } = usePlayer();
  const { selection, clearSelection } = useWordLookup();
  useBackButton(selection !== null, clearSelection);
  if (!selection) return null;

  const { segment, sentence, startSec } = selection;
  const origin = { sentence, source: { ...getVideoReference(video), startSec }, sourceTitle: video.title };
  return (
    <FadeIn style={style}>
      <WordCard text={segment.text} entry={segment.entry} origin={origin} onClose={clearSelection} />
    </FadeIn>
  );
}
