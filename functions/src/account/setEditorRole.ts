import type { Auth } from 'firebase-admin/auth';

/** Grants or revokes the role of the account with `email`. It applies from the account's next sign-in. */
export async function setEditorRole(auth: Auth, email: string, isEditor: boolean): Promise<void> {
  const { users } = await auth.getUsers([{ email: email.trim().toLowerCase() }]);
  const [user] = users;
  if (!user) throw new Error(`No account has email "${email}". Register it in the app first.`);

  const { editor: _formerRole, ...otherClaims } = user.customClaims ?? {};
  await auth.setCustomUserClaims(user.uid, isEditor ? { ...otherClaims, editor: true } : otherClaims);
  await auth.revokeRefreshTokens(user.uid);
}
