export const coverGradients = {
  red: ['#D9583B', '#8E2438'],
  teal: ['#1F8A80', '#124B55'],
  indigo: ['#4B5FC4', '#242A66'],
  amber: ['#C98416', '#7D4310'],
  purple: ['#8A4FB0', '#45245F'],
} as const;

export type CoverColor = keyof typeof coverGradients;

/** Returns the same gradient for the same `id` on every device. */
export function getCoverGradient(id: string): readonly [string, string] {
  const gradients = Object.values(coverGradients);
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return gradients[checksum % gradients.length] ?? coverGradients.indigo;
}
