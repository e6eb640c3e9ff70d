import { constants, createServer, type IncomingHttpHeaders } from 'node:http2';
import { json } from 'node:stream/consumers';

import jwt from 'jsonwebtoken';

import { MINUTE_MS } from '@/domain/time/duration';
import { listenOnLoopback } from '@/tests/support/listenOnLoopback';
import { createPushMessage } from '@/tests/support/pushFixtures';
import { generateAppleApiKeys } from '@/tests/support/stores/generateAppleApiKeys';

import { createApnsSender } from './createApnsSender';

jest.mock('firebase-functions/logger');

const keys = generateAppleApiKeys();
const ERROR_BY_TOKEN: Record<string, [number, string]> = {
  uninstalled: [410, 'Unregistered'],
  malformed: [400, 'BadDeviceToken'],
  wrongTopic: [400, 'BadTopic'],
  throttled: [429, 'TooManyRequests'],
};

let url: string;
let requests: { headers: IncomingHttpHeaders; payload: unknown }[];

const server = createServer({ settings: { maxConcurrentStreams: 5 } }, async (request, response) => {
  requests.push({ headers: request.headers, payload: await json(request) });
  const token = request.url.replace('/3/device/', '');
  if (token === 'reset') return request.stream.close(constants.NGHTTP2_CANCEL);
  const [status, reason] = ERROR_BY_TOKEN[token] ?? [200];
  response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '');
});

function createSender(getNow = Date.now, serverUrl = url) {
  const configuration = {
    bundleId: 'tw.moonread.app',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: keys.privateKey,
  };
  return createApnsSender({ ...configuration, url: serverUrl }, getNow);
}

beforeAll(async () => {
  url = await listenOnLoopback(server);
});
beforeEach(() => {
  requests = [];
});
afterAll(() => void server.close());

it('posts an alert whose data is where expo-notifications reads it', async () => {
  await createSender().sendMessages([createPushMessage('abc')]);

  expect(requests).toMatchObject([
    {
      headers: {
        ':path': '/3/device/abc',
        'apns-topic': 'tw.moonread.app',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'issue-2027-01',
      },
      payload: { aps: { alert: { title: '1 月號出刊了', body: '一起來讀吧' } }, body: { path: '/issues/a' } },
    },
  ]);
});

it("signs the provider token with the team's key", async () => {
  await createSender().sendMessages([createPushMessage('abc')]);

  const providerToken = requests[0]!.headers.authorization!.replace('bearer ', '');
  expect(jwt.verify(providerToken, keys.publicKey, { complete: true })).toMatchObject({
    header: { alg: 'ES256', kid: 'KEY' },
    payload: { iss: 'TEAM', iat: expect.any(Number) },
  });
});

it('keeps the provider token for 20 minutes and renews it within the hour', async () => {
  let now = Date.now();
  const sender = createSender(() => now);
  for (const elapsedMinutes of [0, 20, 39]) {
    now += elapsedMinutes * MINUTE_MS;
    await sender.sendMessages([createPushMessage('abc')]);
  }

  const [first, second, third] = requests.map(({ headers }) => headers.authorization);
  expect([second === first, third === first]).toEqual([true, false]);
});

it('tells dead tokens from failures that may pass', async () => {
  const tokens = ['abc', 'uninstalled', 'malformed', 'wrongTopic', 'throttled', 'reset'];

  const outcomes = await createSender().sendMessages(tokens.map(createPushMessage));

  expect(outcomes).toEqual(['sent', 'invalidToken', 'invalidToken', 'failed', 'failed', 'failed']);
});

it('sends more messages than the server allows concurrent streams', async () => {
  const messages = Array.from({ length: 300 }, (_, index) => createPushMessage(`token${index}`));

  expect(await createSender().sendMessages(messages)).toEqual(Array(300).fill('sent'));
});

it('rejects when the server drops the connection', async () => {
  const brokenServer = createServer().on('connection', (socket) => socket.destroy());
  const sender = createSender(Date.now, await listenOnLoopback(brokenServer));

  await expect(sender.sendMessages([createPushMessage('abc')])).rejects.toBeDefined();
  brokenServer.close();
});
