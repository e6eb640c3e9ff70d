import { once } from 'node:events';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import express from 'express';

import { DEV_PORTS, LOOPBACK_HOST } from '@/dev/stack/addresses';
import { checkCommands, checkPortsAreFree } from '@/dev/stack/checkPrerequisites';
import { spawnExpo, stopChild } from '@/dev/stack/childProcess';
import { LOOPBACK_ACCESS } from '@/dev/stack/networkAccess';
import { runStack, type Stack } from '@/dev/stack/runStack';
import { startBackend } from '@/dev/stack/startBackend';
import { addServiceWorker } from '@/scripts/release/addServiceWorker';
import { resolveSpeechModel } from '@/scripts/speech/model/resolveSpeechModel';

import { APP_URL, TEST_MEDIA_DIRECTORY } from './testStack';

function needsExport(projectDirectory: string): boolean {
  return !process.env.SKIP_EXPORT || !existsSync(path.join(projectDirectory, 'dist/index.html'));
}

/** Writes a minified web build of the Expo project to its dist/. */
async function exportWebApp(stack: Stack, projectDirectory: string): Promise<void> {
  const child = spawnExpo(['export', '--platform', 'web', '--max-workers', '2'], { cwd: projectDirectory });
  stack.addStop(() => stopChild(child));
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`The export of ${projectDirectory} exited with code ${exitCode}.`);
}

async function exportWebApps(stack: Stack): Promise<void> {
  if (needsExport('dev')) {
    await exportWebApp(stack, 'dev');
    await addServiceWorker('dev/dist');
  }
  if (!process.env.SKIP_BACK_OFFICE && needsExport('dev/backOffice'))
    await exportWebApp(stack, 'dev/backOffice');
}

async function serveWebApp(projectDirectory: string, port: number): Promise<void> {
  const root = path.resolve(projectDirectory, 'dist');
  const server = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
}

runStack(async (stack) => {
  checkCommands();
  await checkPortsAreFree(DEV_PORTS, LOOPBACK_HOST);
  rmSync(TEST_MEDIA_DIRECTORY, { recursive: true, force: true });

  await Promise.all([
    exportWebApps(stack),
    startBackend(stack, {
      network: LOOPBACK_ACCESS,
      mediaDirectory: TEST_MEDIA_DIRECTORY,
      speechModelDirectory: process.env.SPEECH_MODEL_DIRECTORY && (await resolveSpeechModel()),
    }),
  ]);
  await serveWebApp('dev/backOffice', DEV_PORTS.backOffice);
  // Playwright takes a response from the app to mean that the whole stack is ready.
  await serveWebApp('dev', DEV_PORTS.app);
  console.log(`The test stack is running at ${APP_URL}.`);
});
