import { OptionCard, Stack } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import { commonDictionary } from '@/constants/i18n/common';
import { type Goal, GOALS } from '@/domain/user/userProfile';
import { useDictionary } from '@/hooks/useDictionary';

const goalIllustrations = {
  general: 'globe-showing-asia-australia',
  exam: 'school',
  work: 'briefcase',
} as const;

export function GoalOptions({ value, onChange }: { value: Goal | null; onChange: (goal: Goal) => void }) {
  const { goals } = useDictionary(commonDictionary);
  const { goalTitle, goalDescriptions } = useDictionary(authDictionary);
  return (
    <Stack gap="sm" role="radiogroup" aria-label={goalTitle}>
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          label={goals[goal]}
          description={goalDescriptions[goal]}
          illustration={goalIllustrations[goal]}
          isSelected={goal === value}
          onPress={() => onChange(goal)}
        />
      ))}
    </Stack>
  );
}
