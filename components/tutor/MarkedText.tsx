import { Text } from '@/components/ui';
import { toneColors, type Tone } from '@/constants/theme';
import { splitAtSpans } from '@/domain/writing/splitAtSpans';
import type { Span } from '@/domain/writing/writingError';
import { useTheme } from '@/hooks/useTheme';

interface MarkedTextProps<Mark> {
  text: string;
  marks: Mark[];
  tone?: Tone;
  selectedMark?: Mark;
  onSelect?(mark: Mark): void;
}

/** The learner's text with each mark underlined. */
export function MarkedText<Mark extends { span: Span }>(props: MarkedTextProps<Mark>) {
  const { text, marks, tone = 'error', selectedMark, onSelect } = props;
  const { colors } = useTheme();
  const { text: markColor, tint } = toneColors[tone];

  return (
    <Text variant="reading">
      {splitAtSpans(text, marks).map(({ text: partText, start, mark }) => {
        if (!mark) return partText;
        const isSelected = mark === selectedMark;
        return (
          <Text
            key={start}
            role={onSelect && 'button'}
            onPress={onSelect && (() => onSelect(mark))}
            color={isSelected ? 'onAccent' : markColor}
            style={{
              textDecorationLine: 'underline',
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
