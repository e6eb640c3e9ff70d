import { ProgressBar, Row, Stack, Text } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { countWords } from '@/domain/writing/countWords';
import { findEssayProblem, formatWordCounter } from '@/domain/writing/essay';
import { MIN_ESSAY_WORD_COUNT } from '@/domain/writing/writingLimits';
import { useDictionary } from '@/hooks/useDictionary';

const TONES = { tooShort: 'accent', tooLong: 'error', ready: 'success' } as const;

export function WordCounter({ text }: { text: string }) {
  const strings = useDictionary(essayDictionary);
  const wordCount = countWords(text);
  const counter = formatWordCounter(wordCount);
  const tone = TONES[findEssayProblem(text) ?? 'ready'];
  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Text variant="caption" color="mutedText">
          {strings.autosave}
        </Text>
        <Text variant="secondary" font="bold" color={tone}>
          {counter}
        </Text>
      </Row>
      <ProgressBar
        value={wordCount / MIN_ESSAY_WORD_COUNT}
        tone={tone}
        label={strings.wordCounter(counter)}
        height={4}
      />
    </Stack>
  );
}
