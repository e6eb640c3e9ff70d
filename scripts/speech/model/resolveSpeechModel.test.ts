import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { downloadModel } from './downloadModel';
import { MODEL_DIGESTS, MODEL_NAME } from './modelManifest';
import { resolveSpeechModel } from './resolveSpeechModel';

const SERVED_CONTENT = 'weights';
const servedDigest = createHash('sha256').update(SERVED_CONTENT).digest('hex');
const server = createServer((request, response) =>
  response.writeHead(request.url === '/missing' ? 404 : 200).end(SERVED_CONTENT),
);
let baseUrl: string;
let directory: string;

function writeModel(): string {
  const modelDirectory = path.join(directory, MODEL_NAME);
  for (const file of Object.keys(MODEL_DIGESTS)) {
    mkdirSync(path.dirname(path.join(modelDirectory, file)), { recursive: true });
    writeFileSync(path.join(modelDirectory, file), '');
  }
  return modelDirectory;
}

const resolveWith = (modelDirectory?: string) =>
  resolveSpeechModel({ SPEECH_MODEL_DIRECTORY: modelDirectory, SPEECH_MODEL_URL: baseUrl }, directory);

beforeAll(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});
afterAll(() => {
  server.close();
  server.closeAllConnections();
});
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'speech-model-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

describe('resolveSpeechModel', () => {
  test('accepts the model directory', async () => {
    const modelDirectory = writeModel();
    expect(await resolveWith(modelDirectory)).toBe(modelDirectory);
  });

  test('accepts the directory that holds the model', async () => {
    const modelDirectory = writeModel();
    expect(await resolveWith(directory)).toBe(modelDirectory);
  });

  test('names the file that an incomplete model lacks', async () => {
    rmSync(path.join(writeModel(), 'am/final.mdl'));
    await expect(resolveWith(directory)).rejects.toThrow('am/final.mdl is missing');
  });

  test('uses a cached model without downloading', async () => {
    const modelDirectory = writeModel();
    expect(await resolveWith()).toBe(modelDirectory);
  });

  test('says what to set when the download fails its check', async () => {
    await expect(resolveWith()).rejects.toThrow(/has SHA-256 .* Set SPEECH_MODEL_DIRECTORY/);
  });
});

describe('downloadModel', () => {
  const download = (digests: Record<string, string>) =>
    downloadModel({ baseUrl, digests, outputDirectory: path.join(directory, 'model') });

  test('writes files that match their digests', async () => {
    await download({ 'am/final.mdl': servedDigest });
    expect(readFileSync(path.join(directory, 'model/am/final.mdl'), 'utf8')).toBe(SERVED_CONTENT);
  });

  test('leaves nothing behind when a later file fails', async () => {
    await expect(download({ first: servedDigest, missing: servedDigest })).rejects.toThrow('HTTP 404');
    expect(readdirSync(directory)).toEqual([]);
  });
});
