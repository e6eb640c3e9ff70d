import type { TextProps } from 'react-native';

/** Returns the props that keep a paragraph from ending on one character. Centered text gets even lines. */
export function getLineBreakProps(isCentered: boolean): TextProps {
  return { lineBreakStrategyIOS: 'push-out', textBreakStrategy: isCentered ? 'balanced' : 'highQuality' };
}
