import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Account } from '@/dev/accounts/createAccount';
import { ALL_SPEAKING_MODES_UNLOCKED } from '@/dev/accounts/testLogins';
import { speechFixtures } from '@/dev/speech/speechFixtures';
import { getRecordingsPrefix } from '@/domain/media/storageKey';
import type { RecordingResult } from '@/domain/speaking/speakingCallables';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { getAiUsagePath } from '@/domain/tutor/aiUsage';

import { setUpBackend } from '../setUpBackend';
import { speakingDocuments } from '../speakingFixtures';
import { createWave } from './createWave';

export const SILENCE_BASE64 = Buffer.from(createWave([new Int16Array(32_000)])).toString('base64');

/** Returns the fields that every recording request has, with new ids. */
export function createRecordingRequest(fixtureName: keyof typeof speechFixtures, sourceId: string) {
  const audioBase64 = readFileSync(speechFixtures[fixtureName].audioPath, 'base64');
  return { sessionId: randomUUID() as string, turnId: randomUUID() as string, sourceId, audioBase64 };
}

export function getSession(result: RecordingResult) {
  if (result.status === 'rejected') throw new Error(`The recording was rejected with "${result.reason}".`);
  return result.session;
}

/** `setUpBackend`, with the speaking fixtures published. It scores with the stand-in recognizer. */
export function setUpSpeaking() {
  const backend = setUpBackend();
  beforeAll(() => backend.writeDocuments(speakingDocuments));
  const getUsagePath = ({ uid }: Account) => getAiUsagePath(uid, getTaipeiDate(backend.getNow()));

  return {
    ...backend,
    createSpeaker: (profile: object = ALL_SPEAKING_MODES_UNLOCKED) =>
      backend.createUser({ subscription: 'value', profile }),
    readUsageCount: async (user: Account) => (await backend.readDocument(getUsagePath(user)))?.count ?? 0,
    writeUsageCount: (user: Account, count: number) => backend.writeDocument(getUsagePath(user), { count }),
    readPassCounts: async ({ uid }: Account) =>
      (await backend.readDocument(`users/${uid}`))?.speakingPassCounts,
    countRecordings({ uid }: Account): number {
      const directory = path.join(backend.mediaDirectory, getRecordingsPrefix(uid));
      const names = existsSync(directory)
        ? readdirSync(directory, { recursive: true, encoding: 'utf8' })
        : [];
      return names.filter((name) => name.endsWith('.wav')).length;
    },
  };
}
