import { type ComponentProps, useMemo } from 'react';

import { Text } from '@/components/ui';
import { segmentText, type TextSegment } from '@/domain/glossary/segmentText';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { useWordLookup, type WordSelection } from './WordLookup';

interface LookupTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  textId: string;
  text: string;
  getOrigin(segment: TextSegment): Pick<WordSelection, 'sentence' | 'startSec'>;
}

/** English text in which a tap on any word or phrase opens its card. */
export function LookupText({ textId, text, getOrigin, ...textProps }: LookupTextProps) {
  const styles = useStyles();
  const { glossaryIndex, selection, selectWord } = useWordLookup();
  const segments = useMemo(() => segmentText(text, glossaryIndex), [text, glossaryIndex]);
  const selectedIndex = selection?.textId === textId ? selection.segment.startIndex : null;

  return (
    <Text {...textProps}>
      {segments.map((segment) =>
        segment.isWord ? (
          <Text
            key={segment.startIndex}
            onPress={() => selectWord({ textId, segment, ...getOrigin(segment) })}
            style={segment.startIndex === selectedIndex && styles.selected}
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selected: { color: colors.accent, backgroundColor: colors.accentTint, textDecorationLine: 'underline' },
}));
