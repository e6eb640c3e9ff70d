import { z } from 'zod';

const datedSourceSchema = z.looseObject({ month: z.string().regex(/^\d{4}-\d\d$/) });

/** Moves every source that has a `month` by the same amount, so that the newest is in `currentMonth`. */
export function shiftIssueMonths<Submission extends { source: unknown }>(
  submissions: Submission[],
  currentMonth: string,
): Submission[] {
  const datedSources = submissions.map(({ source }) => datedSourceSchema.safeParse(source).data);
  const monthIndexes = datedSources.flatMap((source) => (source ? [parseMonthIndex(source.month)] : []));
  const monthOffset = parseMonthIndex(currentMonth) - Math.max(...monthIndexes);

  return submissions.map((submission, index) => {
    const source = datedSources[index];
    if (!source) return submission;
    const month = formatMonthIndex(parseMonthIndex(source.month) + monthOffset);
    return { ...submission, source: { ...source, month } };
  });
}

/** Returns the number of months since the year 0. */
function parseMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
}

function formatMonthIndex(monthIndex: number): string {
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, '0')}`;
}
