import { rm } from 'node:fs/promises';
import path from 'node:path';

import { HOUR_MS } from '@/domain/time/duration';

import { samplePapers } from './samplePapers';
import { writeSamplePaper } from './writeSamplePaper';

const OUTPUT_DIRECTORY = path.join(__dirname, '../samples/examPapers');
const NEWEST_PUBLISH_AT = Date.parse('2025-09-01T12:00:00+08:00');

async function generateSamplePapers(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  for (const [index, paper] of samplePapers.entries()) {
    // The Exam Bank lists the newest paper first.
    const publishAt = new Date(NEWEST_PUBLISH_AT - index * HOUR_MS).toISOString();
    await writeSamplePaper(paper, publishAt, OUTPUT_DIRECTORY);
    console.log(`Wrote ${paper.id}`);
  }
}

void generateSamplePapers();
