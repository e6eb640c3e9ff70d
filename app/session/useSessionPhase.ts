import { useProfileResource } from '@/hooks/useProfile';
import { useOptionalSession } from '@/hooks/useSession';

type SessionPhase = 'signedOut' | 'profileLoading' | 'levelMissing' | 'ready';

function useSessionPhase(): SessionPhase {
  const session = useOptionalSession();
  const profile = useProfileResource().data;
  if (!session) return 'signedOut';
  if (!profile) return 'profileLoading';
  return profile.level === null ? 'levelMissing' : 'ready';
}

export const useIsSignedOut = () => useSessionPhase() === 'signedOut';
export const useIsProfileLoading = () => useSessionPhase() === 'profileLoading';
export const useIsLevelMissing = () => useSessionPhase() === 'levelMissing';
export const useIsReady = () => useSessionPhase() === 'ready';
