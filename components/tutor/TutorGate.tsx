import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ErrorState, LockedState, OfflineState, Screen } from '@/components/ui';
import { tutorDictionary } from '@/constants/i18n/tutor';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

interface TutorGateProps {
  title: string;
  skeleton: ReactNode;
  /** The screen for a user with access. */
  children: ReactNode;
}

export function TutorGate({ title, skeleton, children }: TutorGateProps) {
  const navigation = useNavigation();
  const { lockedMessage } = useDictionary(tutorDictionary);
  const { state, error, refetch } = useAccess();
  const isOnline = useIsOnline();
  if (state === 'granted') return children;

  function renderState() {
    const openPlans = () => navigation.navigate('Subscription', { feature: 'tutor' });
    if (state === 'denied') return <LockedState message={lockedMessage} onSubscribe={openPlans} />;
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return isOnline ? skeleton : <OfflineState />;
  }

  return (
    <Screen title={title} width="full">
      {renderState()}
    </Screen>
  );
}
