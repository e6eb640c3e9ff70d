import { type ColorName, themes, toneColors } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS: ColorName[] = ['text', 'mutedText', 'accent', 'success', 'error', 'goldText'];

/** Returns the channels of "#RRGGBB" or "#RRGGBBAA" from 0 to 1. */
function parseChannels(color: string): number[] {
  return color.match(/\w\w/g)!.map((channel) => parseInt(channel, 16) / 255);
}

function blendChannels(overlay: string, background: string): number[] {
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3]!;
  return parseChannels(background).map(
    (value, index) => overlayChannels[index]! * alpha + value * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function getLuminance(channels: number[]): number {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrast(textColor: string, backgroundChannels: number[]): number {
  const luminances = [getLuminance(parseChannels(textColor)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $scheme theme', ({ colors, gradients }) => {
  const backgrounds = [...gradients.background, ...gradients.card, colors.card];

  it.each(TEXT_COLORS)('keeps %s readable on backgrounds, cards and surfaces', (name) => {
    const contrasts = [...backgrounds, colors.surface].map((color) =>
      getContrast(colors[name], parseChannels(color)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.values(toneColors))('keeps $text readable on $tint', ({ text, tint }) => {
    const contrasts = backgrounds.map((color) =>
      getContrast(colors[text], blendChannels(colors[tint], color)),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['accent', 'error'] as const)('keeps a button label readable on %s', (name) => {
    expect(getContrast(colors.onAccent, parseChannels(colors[name]))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
