import { createUserProfileCallable } from '@/domain/user/userProfile';
import { setUpBackend } from '@/tests/support/setUpBackend';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const callableNames = Object.entries(backend.functions)
  .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
  .map(([name]) => name);
const caller = { uid: 'caller', isEditor: true };

describe.each(callableNames)('%s', (name) => {
  it('refuses a request with no token, under its own name', () =>
    expect(backend.callUnchecked(name, {}, null)).rejects.toMatchObject({
      code: 'unauthenticated',
      message: `${name} requires an ID token.`,
    }));

  it('refuses a request that is not an object', () =>
    expect(backend.callUnchecked(name, 'text', caller)).rejects.toMatchObject({ code: 'invalidInput' }));
});

it("keeps an unexpected error's message from the client", async () => {
  jest.spyOn(backend.dependencies.auth, 'getUsers').mockRejectedValue(new Error('An internal detail.'));

  await expect(backend.call(createUserProfileCallable, { language: 'en' }, caller)).rejects.toMatchObject({
    code: 'unknown',
    message: 'The function failed unexpectedly.',
  });
});
