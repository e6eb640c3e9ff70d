import type { Assessment } from '@/domain/speaking/assessment';

import { applyWordModeRules } from './wordMode';

function assessThaw(vowelScore: number, logRatio: number): Assessment {
  const phones = [
    { phone: 'TH', stress: null, score: 90, status: 'correct', heardPhone: null } as const,
    { phone: 'AO', stress: 1, score: vowelScore, status: 'correct', heardPhone: null } as const,
  ];
  const word = { text: 'thaw', score: 95, status: 'correct' as const, startMs: 0, endMs: 400, phones };
  const assessment = { score: 95, accuracy: 95, fluency: 95, completeness: 100, words: [word] };
  return applyWordModeRules(assessment, [{ wordIndex: 0, phoneIndex: 0, otherPhone: 'S', logRatio }]);
}

test('caps the score at that of the worst phone', () => {
  expect(assessThaw(75, -10).score).toBe(75);
});

test('fails a word whose minimal pair aligns clearly better', () => {
  expect(assessThaw(95, 6).words[0]).toMatchObject({
    score: 46,
    status: 'mispronounced',
    phones: [{ status: 'substituted', heardPhone: 'S' }, { status: 'correct' }],
  });
});

test('ignores a minimal pair that aligns only slightly better', () => {
  expect(assessThaw(95, 2).score).toBe(90);
});
