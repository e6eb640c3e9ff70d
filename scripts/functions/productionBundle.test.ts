import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, type Metafile } from 'esbuild';

import functionsPackage from '@/functions/package.json';

import { getBundleOptions } from './bundleOptions';

const dependencyNames = Object.keys(functionsPackage.dependencies);
const deploymentDirectory = mkdtempSync(path.join(tmpdir(), 'moonread-functions-'));
let metafile: Metafile;

/** Runs `script` with the bundle as `functions`, in a process that has none of this one's variables. */
function runWithBundle(script: string): string {
  return execFileSync(process.execPath, ['--eval', `const functions = require('./lib'); ${script}`], {
    cwd: deploymentDirectory,
    env: { NODE_ENV: 'production', GCLOUD_PROJECT: 'demo-bundle', METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });
}

beforeAll(async () => {
  const options = getBundleOptions('functions/src/index.ts', path.join(deploymentDirectory, 'lib/index.js'));
  ({ metafile } = await build({ ...options, metafile: true }));

  // As on the server, only the declared dependencies can be resolved.
  for (const name of dependencyNames) {
    const linkPath = path.join(deploymentDirectory, 'node_modules', name);
    mkdirSync(path.dirname(linkPath), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), linkPath, 'junction');
  }
});

afterAll(() => rmSync(deploymentDirectory, { recursive: true }));

describe('the production functions bundle', () => {
  it('holds source from functions/ and domain/ only', () => {
    const foreignFiles = Object.keys(metafile.inputs).filter(
      (file) => !/^(functions|domain|node_modules)\//.test(file),
    );

    expect(foreignFiles).toEqual([]);
  });

  it('imports only declared dependencies', () => {
    const undeclaredImports = Object.values(metafile.outputs)
      .flatMap((output) => output.imports.map((imported) => imported.path))
      .filter((specifier) => !isBuiltin(specifier))
      .filter((specifier) => !dependencyNames.some((name) => `${specifier}/`.startsWith(`${name}/`)));

    expect(undeclaredImports).toEqual([]);
  });

  it('loads outside the repository, with every function in the Taiwan region', () => {
    const regions = runWithBundle(`
      const regions = Object.values(functions).flatMap((cloudFunction) => cloudFunction.__endpoint.region);
      console.log([...new Set(regions)].join());`);

    expect(regions.trim()).toBe('asia-east1');
  });

  it('names the missing configuration when a function runs', () => {
    const message = runWithBundle(
      `functions.getServerTime.run({}).catch((error) => console.log(error.message));`,
    );

    expect(message).toMatch(/S3_ENDPOINT is missing;.* APNS_PRIVATE_KEY is missing/);
  });
});
