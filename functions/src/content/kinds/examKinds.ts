import { createHash } from 'node:crypto';

import { getAnswerKeyPath, getContentPath, getPaperPath } from '@/domain/exams/paper';
import { type PaperSource, paperSourceSchema } from '@/domain/exams/paperSource';
import { splitPaperSource } from '@/domain/exams/splitPaperSource';

import { type ContentKind, defineContentKind } from '../ContentKind';

const VERSION_LENGTH = 16;

/** Firestore limits a document to 1 MiB, and an attempt holds the keys together with the answers. */
const MAX_PAPER_BYTES = 600_000;

function getVersion({ scale, sections }: PaperSource): string {
  return createHash('sha256')
    .update(JSON.stringify({ scale, sections }))
    .digest('hex')
    .slice(0, VERSION_LENGTH);
}

const examPaperKind = defineContentKind({
  name: 'examPapers',
  ownerCollection: 'examPapers',
  sourceSchema: paperSourceSchema,
  getTitle: (source) => source.title,

  async build(source, { contentId, reportProblem }) {
    if (Buffer.byteLength(JSON.stringify(source)) > MAX_PAPER_BYTES) {
      reportProblem(['sections'], {
        'zh-TW': '試卷的文字太多，請分成兩份。',
        en: 'The paper has too much text. Split it in two.',
      });
    }
    const version = getVersion(source);
    const { paper, content, answerKey } = splitPaperSource(source, contentId, version);
    return [
      { path: getPaperPath(contentId), data: paper },
      // Attempts refer to their version, so it has to outlive the next edit.
      { path: getContentPath(contentId, version), data: content, isRetained: true },
      { path: getAnswerKeyPath(contentId, version), data: answerKey, isRetained: true },
    ];
  },
});

export const examKinds: ContentKind[] = [examPaperKind];
