import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { LIGHT_THEME } from '../../config/theme';
import { useTheme } from './useTheme';

const NOZZLE_POSITIONS = [22, 57, 163, 198];

export function SprayerIllustration(): ReactNode {
  const { colors, isDark } = useTheme();
  const frameColor = isDark ? colors.inputBorder : colors.emphasisSurface;
  return (
    <Svg aria-hidden width={220} height={164} viewBox="0 0 220 164">
      <Circle cx={110} cy={82} r={80} fill={colors.primaryContainer} />
      <Path d="M20 93 72 68M200 93 148 68" stroke={frameColor} strokeWidth={3} />
      {NOZZLE_POSITIONS.map((x) => (
        <G key={x}>
          <Path d={`M${x} 100l16 40h-32z`} fill={colors.accent} />
          <Rect x={x - 3} y={94} width={6} height={9} rx={2} fill={frameColor} />
        </G>
      ))}
      <G fill={frameColor}>
        <Rect x={5} y={91} width={210} height={6} rx={3} />
        <Rect x={79} y={98} width={14} height={44} rx={6} />
        <Rect x={127} y={98} width={14} height={44} rx={6} />
        <Rect x={99} y={33} width={22} height={12} rx={3} />
      </G>
      <Rect x={69} y={41} width={82} height={64} rx={22} fill={LIGHT_THEME.colors.primary} />
      <Path d="M110 56c7 9 12 16 12 22a12 12 0 0 1-24 0c0-6 5-13 12-22z" fill={colors.accent} />
    </Svg>
  );
}
