import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '../../config/theme';
import { formatWindDirection } from '../../services/weather/describeWeather';
import type { WeatherFormValues } from '../../services/weather/parseWeatherForm';
import { Field } from '../ui/Field';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useTheme';

type WindDirection = WeatherFormValues['windDirection'];

/** Laid out as a compass, north at the top. */
const COMPASS_ROWS = [
  [315, 0, 45],
  [270, 'variable', 90],
  [225, 180, 135],
] as const;

/** Three labels must fit side by side on a 320 pt screen. */
const MAX_LABEL_FONT_SCALE = 1.4;

interface WindDirectionFieldProps {
  value: WindDirection;
  onChange(direction: WindDirection): void;
}

export function WindDirectionField({ value, onChange }: WindDirectionFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label="Wind comes from">
      <Column role="radiogroup" aria-label="Wind comes from" gap="xs">
        {COMPASS_ROWS.map((directions) => (
          <Row key={directions[0]} gap="xs">
            {directions.map((direction) => {
              const isSelected = direction === value;
              return (
                <Touchable
                  key={direction}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => onChange(direction)}
                  style={[styles.option, isSelected && styles.selected]}
                >
                  <Text
                    variant="bodyStrong"
                    color={isSelected ? 'onSelection' : 'text'}
                    maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                  >
                    {direction === 'variable' ? 'Variable' : formatWindDirection(direction)}
                  </Text>
                </Touchable>
              );
            })}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selection, backgroundColor: colors.selection },
}));
