import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { setEditorRole } from '@/functions/src/account/setEditorRole';

const USAGE = 'Usage: npm run editor:role -- grant|revoke EMAIL --project PROJECT_ID';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' } },
  });
  const [action, email] = positionals;
  if ((action !== 'grant' && action !== 'revoke') || !email || !values.project) throw new Error(USAGE);

  await setEditorRole(getAuth(initializeApp({ projectId: values.project })), email, action === 'grant');
  console.log(`${email} is ${action === 'grant' ? 'now' : 'no longer'} an editor of ${values.project}.`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
