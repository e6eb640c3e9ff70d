import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';

import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';

import { listenOnLoopback } from '@/tests/support/listenOnLoopback';
import { createPushMessage } from '@/tests/support/pushFixtures';

import { createFcmSender } from './createFcmSender';

jest.mock('firebase-functions/logger');

const ERROR_BY_TOKEN: Record<string, { code: number; status: string; errorCode: string }> = {
  uninstalled: { code: 404, status: 'NOT_FOUND', errorCode: 'UNREGISTERED' },
  throttled: { code: 429, status: 'RESOURCE_EXHAUSTED', errorCode: 'QUOTA_EXCEEDED' },
  badPayload: { code: 400, status: 'INVALID_ARGUMENT', errorCode: 'INVALID_ARGUMENT' },
};

let port: number;
let receivedMessages: unknown[];

const server = createServer(
  express().post(/^\/v1\/projects\/demo-fcm\/messages:send$/, express.json(), ({ body }, response) => {
    receivedMessages.push(body.message);
    const error = ERROR_BY_TOKEN[body.message.token];
    if (!error) return void response.json({ name: 'projects/demo-fcm/messages/1' });
    const details = [
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: error.errorCode },
    ];
    response.status(error.code).json({ error: { code: error.code, status: error.status, details } });
  }),
);

/** The SDK has no setting for its host, so this agent gives it a socket to the test's server. */
class LoopbackAgent extends Agent {
  override createConnection() {
    return connect(port, '127.0.0.1');
  }
}

const app = initializeApp({
  projectId: 'demo-fcm',
  credential: { getAccessToken: async () => ({ access_token: 'access-token', expires_in: 3600 }) },
  httpAgent: new LoopbackAgent(),
});
const messaging = getMessaging(app);
// The HTTP/2 transport would bypass the agent.
messaging.enableLegacyHttpTransport();
const sender = createFcmSender(messaging);

beforeAll(async () => {
  port = Number(new URL(await listenOnLoopback(server)).port);
});
beforeEach(() => {
  receivedMessages = [];
});
afterAll(async () => {
  await deleteApp(app);
  server.close();
});

it("sends a notification with its data on the app's channel", async () => {
  await sender.sendMessages([createPushMessage('abc')]);

  expect(receivedMessages).toEqual([
    {
      token: 'abc',
      notification: { title: '1 月號出刊了', body: '一起來讀吧' },
      data: { path: '/issues/a' },
      android: { notification: { channel_id: 'default', tag: 'issue-2027-01' } },
    },
  ]);
});

it('tells dead tokens from failures that may pass', async () => {
  const outcomes = await sender.sendMessages(
    ['abc', 'uninstalled', 'throttled', 'badPayload'].map(createPushMessage),
  );

  expect(outcomes).toEqual(['sent', 'invalidToken', 'failed', 'failed']);
});
