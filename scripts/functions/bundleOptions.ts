import type { BuildOptions } from 'esbuild';

import functionsPackage from '@/functions/package.json';

/** The dependencies in functions/package.json are installed on the server. Everything else is inlined. */
export function getBundleOptions(entryFile: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
    logLevel: 'warning',
  };
}
