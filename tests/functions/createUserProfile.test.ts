import { getServerTimeCallable } from '@/domain/time/getServerTimeCallable';
import { createUserProfileCallable } from '@/domain/user/userProfile';
import { setUpBackend } from '@/tests/support/setUpBackend';

const backend = setUpBackend();

async function registerUser() {
  const { uid } = await backend.dependencies.auth.createUser({});
  return { uid, isEditor: false };
}

describe('createUserProfile', () => {
  it('stores a profile with no level and an unused trial', async () => {
    const user = await registerUser();

    const profile = await backend.call(createUserProfileCallable, { language: 'en' }, user);

    expect(profile).toMatchObject({ authSubject: user.uid, level: null, trialUsed: false, language: 'en' });
    expect(await backend.readDocument(`users/${user.uid}`)).toEqual(profile);
  });

  it('leaves an existing profile unchanged', async () => {
    const user = await backend.createUser({ profile: { level: 'upper', trialUsed: true } });

    const profile = await backend.call(createUserProfileCallable, { language: 'en' }, user);

    expect(profile).toMatchObject({ level: 'upper', trialUsed: true, language: 'zh-TW' });
  });

  it('refuses the token of a deleted user', async () => {
    const user = await registerUser();
    await backend.dependencies.auth.deleteUser(user.uid);

    await expect(backend.call(createUserProfileCallable, { language: 'en' }, user)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('names the invalid field of a request', async () => {
    const request = backend.callUnchecked('createUserProfile', { language: 'fr' }, await registerUser());

    await expect(request).rejects.toMatchObject({
      code: 'invalidInput',
      message: expect.stringContaining('language'),
    });
  });
});

describe('getServerTime', () => {
  it("returns the server's clock", async () => {
    backend.setNow(1234);

    expect(await backend.call(getServerTimeCallable, {}, await registerUser())).toEqual({ now: 1234 });
  });
});
