import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { useTheme } from '../../../src/components/ui/useTheme';

const PALETTES = {
  light: { field: '#CBDDB0', markedField: '#B3CF94', bareField: '#E2D9AE', road: '#FFFFFF' },
  dark: { field: '#27382A', markedField: '#31472F', bareField: '#3D3E29', road: '#16211B' },
};

/** A drawn field grid with a marker; it does not depend on the coordinates. */
export function PreviewMap(): ReactElement {
  const palette = useTheme().isDark ? PALETTES.dark : PALETTES.light;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Rect width="100%" height="100%" fill={palette.field} />
      <Rect x="33%" width="37.5%" height="65%" fill={palette.markedField} />
      <Rect x="70.5%" y="65%" width="29.5%" height="35%" fill={palette.bareField} />
      <G stroke={palette.road} strokeWidth={4}>
        <Line x1="33%" x2="33%" y1="0" y2="100%" />
        <Line x1="70.5%" x2="70.5%" y1="0" y2="100%" />
        <Line x1="0" x2="100%" y1="65%" y2="65%" />
      </G>
      <Circle cx="51.5%" cy="40%" r={20} fill="#FFFFFF" fillOpacity={0.3} />
      <Circle cx="51.5%" cy="40%" r={7.5} fill="#17603A" stroke="#FFFFFF" strokeWidth={3} />
    </Svg>
  );
}
