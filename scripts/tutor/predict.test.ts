import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const inputDirectory = mkdtempSync(path.join(tmpdir(), 'predict-'));

function runPredict(task: string, content: string) {
  const inputPath = path.join(inputDirectory, 'input.jsonl');
  writeFileSync(inputPath, content);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'predict.ts'), task, inputPath],
    { encoding: 'utf8' },
  );
}

afterAll(() => rmSync(inputDirectory, { recursive: true }));

it('prints one line for each record of a file with a BOM, CRLF and an empty row', () => {
  const { stdout } = runPredict(
    'grammar',
    '\uFEFF{"id":"a","text":"He like tea."}\r\n\r\n{"id":2,"text":""}\r\n',
  );

  expect(stdout).toBe(
    '{"id":"a","edits":[{"start":3,"end":7,"replacement":"likes"}]}\n{"id":2,"edits":[]}\n',
  );
});

it('prints the cause for an input that the engine refuses', () => {
  const { stdout } = runPredict('essay', '{"id":1,"text":"我喜歡英文。","prompt":""}');

  expect(JSON.parse(stdout)).toEqual({
    id: 1,
    band: null,
    score: null,
    edits: [],
    error: 'text contains no English word.',
  });
});

it('fails with the number of a malformed record', () => {
  const { status, stderr } = runPredict('translation', '{"id":1}');

  expect(status).toBe(1);
  expect(stderr).toContain('record 1');
});
