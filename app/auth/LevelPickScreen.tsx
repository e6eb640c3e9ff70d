import { useState } from 'react';

import { GoalOptions } from '@/components/GoalOptions';
import { LevelOptions } from '@/components/LevelOptions';
import { Button, Screen, SectionHeader, useToast } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import type { Level } from '@/domain/level';
import type { Goal } from '@/domain/user/userProfile';
import { useDictionary } from '@/hooks/useDictionary';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

/** Saving the level replaces this screen with Home. The write is queued, so it works offline. */
export function LevelPickScreen() {
  const strings = useDictionary(authDictionary);
  const { sessionManager } = useRuntime();
  const { records } = useSession();
  const { showError } = useToast();
  const [level, setLevel] = useState<Level | null>(null);
  const [goal, setGoal] = useState<Goal>('general');

  return (
    <Screen
      header="large"
      width="narrow"
      title={strings.levelPickTitle}
      subtitle={strings.levelPickMessage}
      headerTrailing={
        <Button
          variant="text"
          size="small"
          label={strings.signOut}
          onPress={() => sessionManager.signOut().catch(showError)}
        />
      }
      footer={
        <Button
          label={strings.startLearning}
          disabled={level === null}
          onPress={() => records.savePreferences({ level, goal })}
        />
      }
    >
      <SectionHeader title={strings.levelTitle} />
      <LevelOptions value={level} onChange={setLevel} />
      <SectionHeader title={strings.goalTitle} />
      <GoalOptions value={goal} onChange={setGoal} />
    </Screen>
  );
}
