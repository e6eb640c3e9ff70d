import { setEditorRole } from '@/functions/src/account/setEditorRole';
import { setUpBackend } from '@/tests/support/setUpBackend';

const backend = setUpBackend();
const { auth } = backend.dependencies;

it('grants the role, whatever the letter case of the email', async () => {
  const { uid, email } = await backend.createUser();

  await setEditorRole(auth, ` ${email.toUpperCase()} `, true);

  expect((await auth.getUser(uid)).customClaims).toEqual({ editor: true });
});

it('revokes the role and keeps other claims', async () => {
  const { uid, email } = await backend.createUser();
  await auth.setCustomUserClaims(uid, { editor: true, tester: true });

  await setEditorRole(auth, email, false);

  expect((await auth.getUser(uid)).customClaims).toEqual({ tester: true });
});

it('names an email that has no account', () =>
  expect(setEditorRole(auth, 'absent@moonread.test', true)).rejects.toThrow('absent@moonread.test'));
