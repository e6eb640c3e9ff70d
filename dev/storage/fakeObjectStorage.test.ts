import { mkdtempSync, rmSync } from 'node:fs';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describeObjectStorage } from '@/tests/support/describeObjectStorage';

import { createFakeObjectStorage } from './fakeObjectStorage';
import { startMediaServer } from './startMediaServer';

// The dot is as in dev/.data, since a static file server may hide such directories.
const directory = mkdtempSync(path.join(tmpdir(), '.moonread-media-'));
let server: Server;

beforeAll(async () => {
  server = await startMediaServer(directory, '127.0.0.1', 0);
});
afterAll(() => {
  server.close();
  server.closeAllConnections();
  rmSync(directory, { recursive: true });
});

describeObjectStorage('the fake object storage', () =>
  createFakeObjectStorage({
    directory,
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  }),
);
