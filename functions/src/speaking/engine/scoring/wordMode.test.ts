import type { Assessment } from '@/domain/speaking/assessment';

import type { PhoneEdit } from './minimalPairs';
import { applyWordModeRules } from './wordMode';

const SAW: PhoneEdit = { kind: 'confusion', phoneIndex: 0, otherPhone: 'S' };

function assessThaw(vowelScore: number, logRatio: number, edit: PhoneEdit = SAW): Assessment {
  const phones = [
    { phone: 'TH', stress: null, score: 90, status: 'correct', heardPhone: null } as const,
    { phone: 'AO', stress: 1, score: vowelScore, status: 'correct', heardPhone: null } as const,
  ];
  const word = { text: 'thaw', score: 95, status: 'correct' as const, startMs: 0, endMs: 400, phones };
  const assessment = { score: 95, accuracy: 95, fluency: 95, completeness: 100, words: [word] };
  return applyWordModeRules(assessment, [{ ...edit, wordIndex: 0, logRatio }]);
}

test('caps the score at that of the worst phone', () => {
  expect(assessThaw(75, -10).score).toBe(75);
});

test('fails a word whose minimal pair aligns clearly better', () => {
  expect(assessThaw(95, 9).words[0]).toMatchObject({
    score: 46,
    status: 'mispronounced',
    phones: [{ status: 'substituted', heardPhone: 'S' }, { status: 'correct' }],
  });
});

test('fails a word by any margin when the model heard exactly its minimal pair', () => {
  expect(assessThaw(95, 0.5, { ...SAW, kind: 'recognized' }).words[0]!.status).toBe('mispronounced');
});

test('names a phone that was added', () => {
  const { words } = assessThaw(95, 20, { kind: 'edgeInsertion', phoneIndex: 1, otherPhone: 'T' });
  expect(words[0]!.phones[1]).toMatchObject({ status: 'unclear', addedPhone: 'T' });
});

test('marks a phone as omitted when the word without it aligns better', () => {
  const { words } = assessThaw(95, 5, { kind: 'omission', phoneIndex: 0, otherPhone: null });
  expect(words[0]!.phones[0]!.status).toBe('omitted');
});

test('ignores a minimal pair that aligns only slightly better', () => {
  expect(assessThaw(95, 2).score).toBe(90);
});
