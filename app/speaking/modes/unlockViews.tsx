import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { Badge, Notice } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import {
  getNextMode,
  getUnlockProgress,
  REQUIRED_PASS_COUNT,
  type SpeakingMode,
} from '@/domain/speaking/modes';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';

import { MODE_ROUTES } from './modeAppearance';

/** The progress from `mode` toward the next one and, once that is unlocked, the day's quota. */
export function UnlockBadge({ mode }: { mode: SpeakingMode }) {
  const strings = useDictionary(speakingDictionary);
  const passCount = getUnlockProgress(mode, useProfile().speakingPassCounts);
  if (passCount === REQUIRED_PASS_COUNT) return <QuotaBadge />;
  return <Badge tone="gold" label={strings.unlockBadge(passCount, REQUIRED_PASS_COUNT)} />;
}

/** Appears when the mode after `mode` unlocks while it is mounted. */
export function UnlockNotice({ mode }: { mode: SpeakingMode }) {
  const navigation = useNavigation();
  const strings = useDictionary(speakingDictionary);
  const isUnlocked = getUnlockProgress(mode, useProfile().speakingPassCounts) === REQUIRED_PASS_COUNT;
  const [wasUnlocked] = useState(isUnlocked);
  const nextMode = getNextMode(mode);
  if (!nextMode || wasUnlocked || !isUnlocked) return null;

  const openNextMode = () => navigation.dispatch(StackActions.replace(MODE_ROUTES[nextMode]));
  return (
    <Notice
      tone="success"
      icon="lock-open"
      message={strings.unlocked(strings.modes[nextMode].title)}
      action={{ label: strings.tryIt, onPress: openNextMode }}
    />
  );
}
