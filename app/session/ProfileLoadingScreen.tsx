import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { ErrorState, Screen, StateView, useToast } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { sessionDictionary } from '@/constants/i18n/session';
import { getProfilePath } from '@/domain/sync/recordPaths';
import { createUserProfileCallable } from '@/domain/user/userProfile';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { useProfileResource } from '@/hooks/useProfile';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { cacheDocument } from '@/services/cache/cacheUpdates';

/** Shown until the profile is on the device. On the first sign-in it has the server create the profile. */
export function ProfileLoadingScreen() {
  const { services, sessionManager } = useRuntime();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const strings = useDictionary(sessionDictionary);
  const common = useDictionary(commonDictionary);
  const { colors } = useTheme();
  const { showError } = useToast();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const profile = useProfileResource();

  const { mutate: createProfile, error: creationError } = useMutation({
    mutationFn: () => services.functions.call(createUserProfileCallable, { language }),
    onSuccess: (createdProfile) => cacheDocument(queryClient, getProfilePath(user.uid), createdProfile),
  });
  const isProfileMissing = profile.data === null;
  useEffect(() => {
    if (isProfileMissing && isOnline) createProfile();
  }, [isProfileMissing, isOnline, createProfile]);

  const error = creationError ?? profile.error;
  return (
    <Screen header="none">
      {error ? (
        <ErrorState
          error={error}
          onRetry={() => (isProfileMissing ? createProfile() : void profile.refetch())}
          secondaryAction={{
            label: strings.signOut,
            onPress: () => void sessionManager.signOut().catch(showError),
          }}
        />
      ) : (
        <StateView illustration="crescent-moon" title={strings.preparing}>
          <ActivityIndicator color={colors.accent} aria-label={common.loading} />
        </StateView>
      )}
    </Screen>
  );
}
