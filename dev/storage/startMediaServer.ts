import { once } from 'node:events';
import type { Server } from 'node:http';

import cors from 'cors';
import express, { type Request } from 'express';

import { createFakeObjectStorage } from './fakeObjectStorage';
import { signRequest, type SignedRequest } from './signedUrl';

const MAX_UPLOAD_SIZE = '2gb';

function hasValidSignature(request: Request): boolean {
  const expiresAt = Number(request.query.expiresAt);
  const key = request.path.slice(1);
  const signedRequest: SignedRequest =
    request.method === 'PUT'
      ? {
          method: 'PUT',
          key,
          expiresAt,
          contentType: request.get('Content-Type'),
          byteCount: Number(request.get('Content-Length')),
        }
      : { method: 'GET', key, expiresAt };
  return Date.now() < expiresAt && request.query.signature === signRequest(signedRequest);
}

/** Serves the signed URLs of the fake object storage in `directory`. */
export async function startMediaServer(directory: string, host: string, port: number): Promise<Server> {
  const objectStorage = createFakeObjectStorage({ directory, baseUrl: `http://${host}:${port}` });
  const app = express();

  app.use(cors({ exposedHeaders: ['Content-Length', 'Content-Range'], maxAge: 3600 }));
  app.use((request, response, next) => {
    if (hasValidSignature(request)) next();
    else response.status(403).type('text').send('The signature is invalid or has expired.');
  });
  app.put('/*key', express.raw({ type: () => true, limit: MAX_UPLOAD_SIZE }), async (request, response) => {
    await objectStorage.putObject(request.path.slice(1), request.body, request.get('Content-Type') ?? '');
    response.end();
  });
  app.use(express.static(directory, { index: false, redirect: false }));

  const server = app.listen(port, host);
  await once(server, 'listening');
  return server;
}
