import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import waitOn from 'wait-on';

import { LOOPBACK_HOST } from '@/dev/stack/addresses';
import { checkPortsAreFree } from '@/dev/stack/checkPrerequisites';
import type { S3Configuration } from '@/functions/src/storage/createS3Storage';

/** Each server also listens for gRPC, 10,000 above its port. */
const PORTS = { master: 19333, volume: 19334, filer: 19335, s3: 19336 };
const credentials = { accessKeyId: 'test-id', secretAccessKey: 'test-secret' };

export const SEAWEED_CONFIGURATION: S3Configuration = {
  endpoint: `http://${LOOPBACK_HOST}:${PORTS.s3}`,
  region: 'us-east-1',
  bucket: 'moonread-media',
  ...credentials,
};

/** Starts the binary that SEAWEEDFS_BINARY names, with an empty bucket. Returns a function that stops it. */
export async function startSeaweedFs(): Promise<() => Promise<void>> {
  const binary = process.env.SEAWEEDFS_BINARY;
  if (!binary) throw new Error('Set SEAWEEDFS_BINARY to the path of the "weed" program.');
  await checkPortsAreFree(PORTS, LOOPBACK_HOST);

  const directory = mkdtempSync(path.join(tmpdir(), 'moonread-seaweed-'));
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  writeFileSync(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const args = [
    'server',
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
    '-dir=.',
    `-ip=${LOOPBACK_HOST}`,
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=64',
    '-volume.max=32',
    '-volume.minFreeSpace=0',
    ...Object.entries(PORTS).map(([name, port]) => `-${name}.port=${port}`),
  ];
  const server = spawn(binary, args, { cwd: directory, stdio: 'ignore' });
  await once(server, 'spawn');
  const exited = once(server, 'exit');

  async function stop(): Promise<void> {
    // Its data is discarded, so its slow graceful shutdown has no use.
    server.kill('SIGKILL');
    await exited;
    rmSync(directory, { recursive: true });
  }

  try {
    await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${PORTS.s3}`], timeout: 90_000 });
    const { endpoint, region, bucket } = SEAWEED_CONFIGURATION;
    const client = new S3Client({ endpoint, region, credentials, forcePathStyle: true });
    await client.send(new CreateBucketCommand({ Bucket: bucket }));
    return stop;
  } catch (error) {
    await stop();
    throw error;
  }
}
