import { useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, Rect } from 'react-native-svg';

import { useTheme } from './useTheme';

const INTERIOR = { x: 4, y: 9, width: 44, height: 24, rx: 9 };

interface TankGaugeProps {
  /** 0 (empty) to 1 (full). */
  fillRatio: number;
  width?: number;
}

/** A tank outline with its liquid level, for use on the emphasis surface. */
export function TankGauge({ fillRatio, width = 48 }: TankGaugeProps): ReactNode {
  const { colors } = useTheme();
  const clipId = useId();
  const liquidHeight = INTERIOR.height * fillRatio;
  return (
    <Svg aria-hidden width={width} height={(width * 37) / 52} viewBox="0 0 52 37">
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...INTERIOR} />
        </ClipPath>
      </Defs>
      <Rect x={20} y={0} width={12} height={5} rx={2} fill={colors.onEmphasisMuted} />
      <Rect
        x={1}
        y={6}
        width={50}
        height={30}
        rx={12}
        fill="none"
        stroke={colors.onEmphasisMuted}
        strokeWidth={2}
      />
      <Rect
        y={INTERIOR.y + INTERIOR.height - liquidHeight}
        width={52}
        height={liquidHeight}
        fill={colors.accent}
        clipPath={`url(#${clipId})`}
      />
    </Svg>
  );
}
