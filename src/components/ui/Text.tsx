import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALES, TEXT_STYLES, type ColorName, type TextVariant } from '../../config/theme';
import { createThemedStyles } from './useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles.base, styles[variant], colorStyles[color], align && styles[align], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  base: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
