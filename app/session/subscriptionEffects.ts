import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { getSubscriptionPath } from '@/domain/subscription/subscription';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { useSubscriptionService } from '@/hooks/useSubscriptionService';
import { resetPaidContent } from '@/services/cache/cachePolicy';
import { getDocumentKey } from '@/services/cache/databaseQueries';
import { logError } from '@/services/logError';
import { clearImages } from '@/services/media/clearImages';

/** Keeps the cached subscription current. */
export function useSubscriptionListener(): void {
  const { user, subscriptionListener } = useSession();
  const { database } = useServices();
  const subscriptionService = useSubscriptionService();
  const queryClient = useQueryClient();

  useEffect(() => {
    const path = getSubscriptionPath(user.uid);
    const queryKey = getDocumentKey(path);
    const stopWatching = database.watchDocument(path, {
      onChange(subscription) {
        queryClient.setQueryData(queryKey, subscription);
        subscriptionListener.setState({ isConnected: true });
      },
      onDisconnect: () => subscriptionListener.setState({ isConnected: false }),
      onError(error) {
        subscriptionListener.setState({ isConnected: false });
        logError(`Watching ${path}`, error);
      },
    });
    const stopStoreEvents = subscriptionService.onEvent(
      () => void queryClient.invalidateQueries({ queryKey }),
    );
    return () => {
      stopWatching();
      stopStoreEvents();
    };
  }, [database, queryClient, subscriptionListener, subscriptionService, user.uid]);
}

/** Drops paid content when access ends, and drops the refusals when it starts. */
export function usePaidContentReset(): void {
  const queryClient = useQueryClient();
  const { state } = useAccess();
  const lastKnownState = useRef(state);

  useEffect(() => {
    if (state === 'unknown') return;
    if (lastKnownState.current !== 'unknown' && lastKnownState.current !== state)
      resetPaidContent(queryClient);
    lastKnownState.current = state;
  }, [queryClient, state]);
}

/** Deletes the cached images, paid ones among them, once the server no longer confirms access. */
export function usePaidImageRemoval(): void {
  const { accessVerification } = useSession();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      // The verification is stored, so this also notices access that ended while the app was closed.
      accessVerification.subscribe(({ verifiedAt }, previous) => {
        if (verifiedAt !== null || previous.verifiedAt === null) return;
        clearImages(queryClient).catch((error) => logError('Clearing the image cache', error));
      }),
    [accessVerification, queryClient],
  );
}

/** Records each minute when the server last confirmed access, which decides whether downloads open offline. */
export function useAccessVerification(): void {
  const { accessVerification, subscriptionListener } = useSession();
  const isConnected = useStore(subscriptionListener, (listener) => listener.isConnected);
  const { hasAccess } = useAccess();
  const now = useNow();

  useEffect(() => {
    const deviceTime = Date.now();
    accessVerification.setState(({ latestClockTime }) =>
      isConnected
        ? { verifiedAt: hasAccess ? deviceTime : null, latestClockTime: deviceTime }
        : { latestClockTime: Math.max(latestClockTime, deviceTime) },
    );
  }, [accessVerification, hasAccess, isConnected, now]);
}
