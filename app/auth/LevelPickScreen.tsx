import { useState } from 'react';

import { CoverFan } from '@/components/CoverFan';
import { GoalOptions } from '@/components/GoalOptions';
import { LevelOptions } from '@/components/LevelOptions';
import { Button, Screen, SectionHeader, useToast } from '@/components/ui';
import { authDictionary } from '@/constants/i18n/auth';
import type { Level } from '@/domain/level';
import type { Goal } from '@/domain/user/userProfile';
import { useDictionary } from '@/hooks/useDictionary';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useShowcasePosition } from '@/hooks/useShowcasePosition';

import { AuthLayout } from './AuthLayout';

/** Saving the level replaces this screen with Home. The write is queued, so it works offline. */
export function LevelPickScreen() {
  const strings = useDictionary(authDictionary);
  const { sessionManager } = useRuntime();
  const { records } = useSession();
  const { showError } = useToast();
  const [level, setLevel] = useState<Level | null>(null);
  const [goal, setGoal] = useState<Goal>('general');
  const showcasePosition = useShowcasePosition();
  const frontLevel = level ?? undefined;

  return (
    <AuthLayout frontLevel={frontLevel}>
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
        {showcasePosition === 'above' && <CoverFan scale={1.4} frontLevel={frontLevel} />}
        <SectionHeader title={strings.levelTitle} />
        <LevelOptions value={level} onChange={setLevel} />
        <SectionHeader title={strings.goalTitle} />
        <GoalOptions value={goal} onChange={setGoal} />
      </Screen>
    </AuthLayout>
  );
}
