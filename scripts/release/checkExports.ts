import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_HERMES_BUNDLE_BYTES = 6_500_000;
const MAX_ASSET_BYTES = 8_000_000;
const OUTPUT_DIRECTORY = path.resolve('.cache/export');

/** The Hermes compiler ships for x64 only on Linux. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function exportProject(projectDirectory: string, platform: 'all' | 'web'): string[] {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, path.basename(path.resolve(projectDirectory)));
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options, ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode'])], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function findDevSources(filePaths: string[]): string[] {
  const sources = filePaths
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => (JSON.parse(readFileSync(filePath, 'utf8')) as { sources: string[] }).sources)
    .filter((source) => !source.includes('node_modules/'));
  if (!sources.some((source) => source.includes('services/')))
    return ['The source maps list no file of services/.'];
  return sources
    .filter((source) => /(^|\/)(dev|tests)\//.test(source))
    .map((source) => `The export holds ${source}.`);
}

function checkSize(name: string, filePaths: string[], maxBytes: number): string[] {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  console.log(`${name}: ${(byteCount / 1e6).toFixed(2)} MB`);
  return byteCount > maxBytes ? [`${name} has ${byteCount} bytes; the limit is ${maxBytes}.`] : [];
}

/** The phone's assets are stored under their hashes, directly in assets/. The fonts are embedded natively. */
function listPhoneAssets(filePaths: string[]): string[] {
  const bundledAssets = filePaths.filter((filePath) => path.basename(path.dirname(filePath)) === 'assets');
  const fonts = readdirSync('assets/fonts').filter((name) => name.endsWith('.ttf'));
  return [...bundledAssets, ...fonts.map((name) => path.join('assets/fonts', name))];
}

const appFiles = exportProject('.', 'all');
const problems = [
  ...findDevSources(appFiles),
  ...findDevSources(exportProject('admin', 'web')),
  ...appFiles
    .filter((filePath) => filePath.endsWith('.hbc'))
    .flatMap((filePath) =>
      checkSize(`The ${path.basename(path.dirname(filePath))} bundle`, [filePath], MAX_HERMES_BUNDLE_BYTES),
    ),
  ...checkSize('Fonts and images', listPhoneAssets(appFiles), MAX_ASSET_BYTES),
];
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
