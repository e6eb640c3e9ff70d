import { connect, type ClientHttp2Session } from 'node:http2';
import { text } from 'node:stream/consumers';

import * as logger from 'firebase-functions/logger';
import jwt from 'jsonwebtoken';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';

import type { PushMessage, PushOutcome, PushSender } from './PushSender';

export interface ApnsConfiguration {
  url: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  /** The .p8 key, in PEM form. */
  privateKey: string;
}

/** APNs refuses a provider token that is over 60 minutes old, or renewed within 20 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

function buildPayload({ title, body, data }: PushMessage): string {
  // expo-notifications reads a remote notification's data from the top-level "body" key.
  return JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: data });
}

function getOutcome(status: number, responseText: string): PushOutcome {
  if (status === 200) return 'sent';
  if (status === 410 || (status === 400 && JSON.parse(responseText).reason === 'BadDeviceToken')) {
    return 'invalidToken';
  }
  logger.warn(`APNs refused a message with status ${status}: ${responseText}`);
  return 'failed';
}

function openSession(url: string): Promise<ClientHttp2Session> {
  const session = connect(url);
  session.on('error', (error) => logger.warn('The APNs connection failed.', error));
  session.setTimeout(IDLE_TIMEOUT_MS, () => session.destroy(new Error('APNs did not respond.')));
  return new Promise((resolve, reject) => {
    // The settings limit the concurrent streams, and Node queues the requests beyond that limit.
    session.once('remoteSettings', () => resolve(session));
    session.once('close', () => reject(new Error(`The connection to ${url} closed before its handshake.`)));
  });
}

/** Sends to iOS devices over APNs' HTTP/2 API, with token-based authentication. */
export function createApnsSender(configuration: ApnsConfiguration, getNow = Date.now): PushSender {
  const { url, bundleId, teamId, keyId, privateKey } = configuration;
  let providerToken = { value: '', issuedAt: -Infinity };

  function getProviderToken(): string {
    const now = getNow();
    if (now - providerToken.issuedAt >= PROVIDER_TOKEN_LIFETIME_MS) {
      const claims = { iss: teamId, iat: Math.floor(now / SECOND_MS) };
      providerToken = {
        value: jwt.sign(claims, privateKey, { algorithm: 'ES256', keyid: keyId }),
        issuedAt: now,
      };
    }
    return providerToken.value;
  }

  async function sendMessage(session: ClientHttp2Session, message: PushMessage): Promise<PushOutcome> {
    const stream = session.request({
      ':method': 'POST',
      ':path': `/3/device/${encodeURIComponent(message.token)}`,
      authorization: `bearer ${getProviderToken()}`,
      'apns-topic': bundleId,
      'apns-push-type': 'alert',
      'apns-collapse-id': message.collapseId,
    });
    // A stream that the server closes unanswered emits no response, and keeps the status 0.
    let status = 0;
    stream.once('response', (headers) => (status = Number(headers[':status'])));
    stream.end(buildPayload(message));
    const responseText = await text(stream);
    return getOutcome(status, responseText);
  }

  return {
    async sendMessages(messages) {
      const session = await openSession(url);
      const outcomes = await Promise.all(
        messages.map((message) =>
          sendMessage(session, message).catch((error): PushOutcome => {
            logger.warn('An APNs request failed.', error);
            return 'failed';
          }),
        ),
      );
      session.close();
      return outcomes;
    },
  };
}
