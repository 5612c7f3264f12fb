import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, type ColorName, type TextVariant } from '../../config/theme';
import { useTheme } from './useTheme';

/** These variants are already more than twice the body size, and must fit a 320 pt screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  stopwatch: 1,
  display: 1.2,
  screenTitle: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
