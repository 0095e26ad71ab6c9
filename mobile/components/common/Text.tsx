import { colors, fontSizes, type ColorName } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies, MAXIMUM_FONT_SCALE } from './fonts';

interface TextProps extends NativeTextProps {
  size?: keyof typeof fontSizes;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  /** Gives all digits one width, so that figures align and do not shift as they change. */
  isTabular?: boolean;
}

export function Text({
  size = 'body',
  weight = 'regular',
  color = 'text',
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const fontSize = fontSizes[size];
  const lineHeightRatio = fontSize > fontSizes.title ? 1.2 : 1.35;
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[
        {
          fontSize,
          lineHeight: Math.round(fontSize * lineHeightRatio),
          fontFamily: fontFamilies[weight],
          color: colors[color],
        },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
