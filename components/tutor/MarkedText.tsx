import { Text } from '@/components/ui';
import { toneColors } from '@/constants/theme';
import { splitAtSpans } from '@/domain/writing/splitAtSpans';
import type { Span } from '@/domain/writing/writingError';
import { useTheme } from '@/hooks/useTheme';

interface MarkedTextProps<Mark> {
  text: string;
  marks: Mark[];
  /** Tells the marks on correct text from errors, which are the default. */
  isSuggestion?(mark: Mark): boolean;
  selectedMark?: Mark;
  onSelect?(mark: Mark): void;
}

/** The learner's text with each mark underlined. */
export function MarkedText<Mark extends { span: Span }>(props: MarkedTextProps<Mark>) {
  const { text, marks, isSuggestion, selectedMark, onSelect } = props;
  const { colors } = useTheme();

  return (
    <Text variant="reading">
      {splitAtSpans(text, marks).map(({ text: partText, start, mark }) => {
        if (!mark) return partText;
        const isSelected = mark === selectedMark;
        const isError = !isSuggestion?.(mark);
        const { text: markColor, tint } = toneColors[isError ? 'error' : 'accent'];
        return (
          <Text
            key={start}
            role={onSelect && 'button'}
            onPress={onSelect && (() => onSelect(mark))}
            color={isSelected ? 'onAccent' : markColor}
            style={{
              textDecorationLine: 'underline',
              textDecorationStyle: isError ? 'solid' : 'dotted',
              backgroundColor: colors[isSelected ? markColor : tint],
            }}
          >
            {partText}
          </Text>
        );
      })}
    </Text>
  );
}
