import type { ReactNode } from 'react';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { FONTS } from '../../config/theme';
import type { WeatherValues } from '../../services/weather/weatherSchema';
import { useTheme } from '../ui/useTheme';

interface WindDialProps {
  weather: WeatherValues;
}

/** The arrow points downwind, the way that spray would drift. Without a direction it is a ring. */
export function WindDial({ weather: { windSpeedMph, windDirDeg } }: WindDialProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={72} height={72} viewBox="0 0 72 72">
      <Circle cx={36} cy={36} r={36} fill={colors.surfaceMuted} />
      <SvgText
        x={36}
        y={13}
        textAnchor="middle"
        fontFamily={FONTS.semiBold}
        fontSize={11}
        fill={colors.textMuted}
      >
        N
      </SvgText>
      {windDirDeg === null || windSpeedMph === 0 ? (
        <Circle cx={36} cy={36} r={10} fill="none" stroke={colors.primary} strokeWidth={4} />
      ) : (
        <Path
          d="M36 18 47 51 36 44 25 51z"
          fill={colors.primary}
          transform={`rotate(${windDirDeg + 180} 36 36)`}
        />
      )}
    </Svg>
  );
}
