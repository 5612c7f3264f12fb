import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type FormulationColorName } from '../../config/theme';
import type { Product } from '../../services/catalog/productSchema';
import { getMixingStep, type MixingStep } from '../../services/mix/mixRank';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/useTheme';

const STEP_COLORS: Record<MixingStep, FormulationColorName> = {
  compatibility_agent: 'conditioner',
  water_conditioner: 'conditioner',
  soluble_bag: 'dry',
  dry: 'dry',
  suspension: 'suspension',
  emulsion: 'emulsion',
  solution: 'solution',
  adjuvant: 'adjuvant',
};

export function FormulationBadge({ product }: { product: Product }): ReactNode {
  const { foreground, background } =
    useTheme().formulationColors[STEP_COLORS[getMixingStep(product)]];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="caption" align="center" style={{ color: foreground }}>
        {product.formulation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 40, padding: SPACING.xs, borderRadius: RADIUS.badge },
});
