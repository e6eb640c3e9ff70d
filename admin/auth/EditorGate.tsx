import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState, Screen, Skeleton, SkeletonGroup, StateView } from '@/components/ui';
import { getQueryError } from '@/hooks/data/Resource';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';
import { useOptionalSession } from '@/hooks/useSession';

import { shellDictionary } from '../i18n/shell';
import { SignInScreen } from './SignInScreen';
import { useSignOut } from './useSignOut';

/** Shows `children` to editors only. The rules and the functions enforce the role; this explains it. */
export function EditorGate({ children }: { children: ReactNode }) {
  const strings = useDictionary(shellDictionary);
  const { auth } = useServices();
  const signOut = useSignOut();
  const uid = useOptionalSession()?.user.uid;
  const claims = useQuery({
    queryKey: ['claims', uid],
    queryFn: () => auth.getClaims(),
    enabled: uid !== undefined,
  });

  if (uid === undefined) return <SignInScreen />;
  if (claims.data?.editor === true) return children;

  const error = getQueryError(claims);
  const signOutAction = { label: strings.signOut, onPress: signOut };
  return (
    <Screen header="none">
      {claims.data && (
        <StateView
          illustration="locked"
          title={strings.noRoleTitle}
          message={strings.noRoleMessage}
          action={signOutAction}
        />
      )}
      {!claims.data && error && (
        <ErrorState error={error} onRetry={() => void claims.refetch()} secondaryAction={signOutAction} />
      )}
      {!claims.data && !error && (
        <SkeletonGroup>
          <Skeleton height={240} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
