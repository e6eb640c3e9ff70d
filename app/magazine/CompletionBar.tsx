import { ProgressBar, Stack, Text } from '@/components/ui';
import { magazineDictionary } from '@/constants/i18n/magazine';
import { useDictionary } from '@/hooks/useDictionary';

export function CompletionBar({
  completedCount,
  lessonCount,
}: {
  completedCount: number;
  lessonCount: number;
}) {
  const strings = useDictionary(magazineDictionary);
  return (
    <Stack gap="xs">
      <Text variant="caption" color="mutedText">
        {strings.completedLessons(completedCount, lessonCount)}
      </Text>
      <ProgressBar
        value={completedCount / lessonCount}
        tone={completedCount === lessonCount ? 'success' : 'accent'}
      />
    </Stack>
  );
}
