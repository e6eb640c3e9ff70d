import { OptionCard, Stack } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { commonDictionary } from '@/constants/i18n/common';
import { type Level, LEVELS } from '@/domain/level';
import { useDictionary } from '@/hooks/useDictionary';

const levelIllustrations = { beginner: 'seedling', intermediate: 'herb', upper: 'deciduous-tree' } as const;

export function LevelOptions({ value, onChange }: { value: Level | null; onChange: (level: Level) => void }) {
  const { levels } = useDictionary(commonDictionary);
  const { levelTitle, levelDescriptions } = useDictionary(authDictionary);
  return (
    <Stack gap="sm" role="radiogroup" aria-label={levelTitle}>
      {LEVELS.map((level) => (
        <OptionCard
          key={level}
          label={levels[level]}
          description={levelDescriptions[level]}
          illustration={levelIllustrations[level]}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Stack>
  );
}
