import { createContext, type Ref, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { fontFamilies, type FontRole, type TextVariant, textVariants } from '@/constants/typography';
import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';

import { getLineBreakProps } from './getLineBreakProps';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the variant's font. Use `bold` here, never a `fontWeight` style. */
  font?: FontRole;
  /** Overrides the variant's size. The user's text size still applies. */
  size?: number;
  align?: TextStyle['textAlign'];
  ref?: Ref<NativeText>;
}

const MAX_FONT_SCALE = 2;

const IsNestedContext = createContext(false);

/** A Text inside another inherits whatever it does not set itself. */
export function Text({ variant, color, font, size, align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const isNested = useContext(IsNestedContext);

  const textStyle: TextStyle = {};
  if (!isNested || variant || size) {
    const metrics = textVariants[variant ?? 'body'];
    textStyle.fontSize = Math.round((size ?? metrics.size) * textScale);
    textStyle.lineHeight = Math.round(textStyle.fontSize * metrics.lineHeightRatio);
    textStyle.fontFamily = fontFamilies[metrics.font];
    textStyle.includeFontPadding = false;
  }
  if (!isNested || color) textStyle.color = colors[color ?? 'text'];
  if (font) textStyle.fontFamily = fontFamilies[font];
  if (align) textStyle.textAlign = align;

  if (isNested) {
    return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps} />;
  }
  const lineBreakProps = getLineBreakProps(align === 'center');
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...lineBreakProps}
        style={[lineBreakProps.style, textStyle, style]}
        {...textProps}
      />
    </IsNestedContext>
  );
}
