import { useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { wordsDictionary } from '@/constants/i18n/words';
import { segmentText } from '@/domain/glossary/segmentText';
import type { PairedCue } from '@/domain/subtitles/cue';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { usePlayer } from '../PlayerContext';
import { listCueWords } from './videoWords';
import { useWordLookup } from './WordLookup';

interface CueTextProps {
  cue: PairedCue;
  cueIndex: number;
  isActive: boolean;
}

/** A cue's English. A tap on a word or phrase opens its card, and a screen reader's action lists them all. */
export function CueText({ cue, cueIndex, isActive }: CueTextProps) {
  const styles = useStyles();
  const strings = useDictionary(wordsDictionary);
  const { video } = usePlayer();
  const { glossaryIndex, selection, selectWord, showWordList } = useWordLookup();
  const segments = useMemo(() => segmentText(cue.en, glossaryIndex), [cue.en, glossaryIndex]);
  const isInCue = selection?.tab === 'transcript' && selection.textIndex === cueIndex;
  const selectedIndex = isInCue ? selection.word.startIndex : null;

  function selectWordAt(startIndex: number) {
    const word = listCueWords(video, cue, glossaryIndex).find((each) => each.startIndex === startIndex);
    if (word) selectWord({ tab: 'transcript', textIndex: cueIndex, word });
  }

  return (
    // On iOS, the element that VoiceOver gets for a Text has none of the Text's actions.
    <View
      accessible
      accessibilityLanguage="en"
      accessibilityActions={[{ name: 'listWords', label: strings.lookUpWords }]}
      onAccessibilityAction={() => showWordList(listCueWords(video, cue, glossaryIndex))}
    >
      <Text variant="label" size={17} font={isActive ? 'bold' : 'regular'}>
        {segments.map(({ text, startIndex, isWord }) =>
          isWord ? (
            <Text
              key={startIndex}
              // Pressable text is a link by default, which a screen reader would announce for each word.
              role="none"
              onPress={() => selectWordAt(startIndex)}
              style={startIndex === selectedIndex && styles.selected}
            >
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { color: colors.accent, backgroundColor: colors.accentTint, textDecorationLine: 'underline' },
}));
