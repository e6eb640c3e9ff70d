/** Converts a fraction to a percentage from 0 to 100. NaN, as from 0 / 0, is 0. */
export function getPercentage(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : Math.min(100, Math.max(0, fraction * 100));
}

/** Without a `label`, an indicator repeats the text beside it and is hidden from screen readers. */
export function getProgressAccessibilityProps(percentage: number, label: string | undefined) {
  if (label === undefined) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percentage),
  } as const;
}
