import { shiftIssueMonths } from './shiftIssueMonths';

it('moves the newest issue to the current month and keeps the gaps', () => {
  const submissions = [{ source: { month: '2026-03' } }, { source: { month: '2026-01' } }];
  expect(shiftIssueMonths(submissions, '2027-01')).toEqual([
    { source: { month: '2027-01' } },
    { source: { month: '2026-11' } },
  ]);
});

it('leaves a source without a month alone', () => {
  expect(shiftIssueMonths([{ source: { year: 2024 } }], '2027-01')).toEqual([{ source: { year: 2024 } }]);
});
