import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { authUserSchema, type AuthUser } from '@/services/auth/AuthService';
import { createSerialRunner } from '@/services/createSerialRunner';
import { logError } from '@/services/logError';
import type { CoreServices } from '@/services/Services';
import { createDeviceStorage, type ScopedStorage } from '@/services/storage/ScopedStorage';

import { openUserSession, type UserSession } from './openUserSession';
import { purgeDeletedUsers } from './purgeDeletedUsers';

const LAST_USER_KEY = 'lastUser';

/** Keeps one UserSession open for whoever is signed in. */
export class SessionManager {
  readonly store = createStore<{ session: UserSession | null }>(() => ({ session: null }));
  private readonly deviceStorage: ScopedStorage;
  private stopWatchingUser: (() => void) | undefined;
  private readonly runTransition = createSerialRunner();

  constructor(
    private readonly services: CoreServices,
    private readonly queryClient: QueryClient,
  ) {
    this.deviceStorage = createDeviceStorage(services.keyValueStore);
  }

  /**
   * Opens the last user's session, then follows Firebase Auth. Auth asks the server before it reports a
   * stored user, which would hold the first screen for as long as the server is slow.
   */
  async start(): Promise<void> {
    await this.switchUser(await this.deviceStorage.read(LAST_USER_KEY, authUserSchema));
    this.stopWatchingUser = this.services.auth.watchUser((user) => {
      this.followAuthUser(user).catch((error) => logError('Switching the user session', error));
    });
  }

  /** Releases the listeners and timers, and leaves the user signed in. */
  stop(): void {
    this.stopWatchingUser?.();
    this.store.getState().session?.close();
  }

  /** Signs out and deletes the user's data from the device. Unsent writes stay, unless the account is gone. */
  async signOut({ isAccountDeleted = false } = {}): Promise<void> {
    const { session } = this.store.getState();
    await this.switchUser(null);
    await this.services.auth.signOut();
    await session?.deleteLocalData();
    if (isAccountDeleted) await session?.deletePendingWrites();
  }

  /** Auth signs a user out by itself once the account has been deleted or disabled, or its token revoked. */
  private async followAuthUser(user: AuthUser | null): Promise<void> {
    const { session } = this.store.getState();
    await this.switchUser(user);
    if (session && session.user.uid !== user?.uid) await session.deleteLocalData();
    await purgeDeletedUsers(this.services, user?.uid);
  }

  /** Runs transitions one after another, so that two sessions are never open together. */
  private switchUser(user: AuthUser | null): Promise<void> {
    return this.runTransition(() => this.replaceSession(user));
  }

  private async replaceSession(user: AuthUser | null): Promise<void> {
    const { session } = this.store.getState();
    if (session?.user.uid === user?.uid) return;

    if (session) {
      this.store.setState({ session: null });
      // Screens save their state as they unmount, so the session closes after React has rendered.
      await new Promise((resolve) => setTimeout(resolve));
      session.close();
      await this.deviceStorage.remove(LAST_USER_KEY);
    }
    if (user) {
      this.store.setState({ session: await openUserSession(user, this.services, this.queryClient) });
      await this.deviceStorage.write(LAST_USER_KEY, user);
    }
  }
}
