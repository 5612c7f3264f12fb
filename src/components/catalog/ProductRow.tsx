import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatProductSummary } from '../../services/catalog/productLabels';
import type { Product } from '../../services/catalog/productSchema';
import { joinParts } from '../../utils/text';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { ListCardItem, type ListPosition } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { createThemedStyles } from '../ui/useTheme';
import { FormulationBadge } from './FormulationBadge';
import { formatProductFlags, ProductFlags } from './ProductFlags';

interface ProductRowProps extends ListPosition {
  product: Product;
  isSelected: boolean;
  onToggle(product: Product, isSelected: boolean): void;
  onOpenDetails(product: Product): void;
}

export const ProductRow = memo(function ProductRow({
  product,
  isSelected,
  onToggle,
  onOpenDetails,
  ...position
}: ProductRowProps): ReactNode {
  const styles = useStyles();
  const summary = formatProductSummary(product);
  return (
    <ListCardItem {...position}>
      <View style={[styles.row, isSelected && styles.selected]}>
        <Touchable
          aria-label={`Info on ${product.name}`}
          onPress={() => onOpenDetails(product)}
          style={styles.details}
        >
          <FormulationBadge product={product} />
          <Text variant="caption" color="primary">
            Info
          </Text>
        </Touchable>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          aria-label={product.name}
          accessibilityHint={joinParts([formatProductFlags(product), summary])}
          onPress={() => onToggle(product, isSelected)}
          style={styles.toggle}
        >
          <Column isFlexible>
            <Text variant="title">{product.name}</Text>
            {summary !== '' && (
              <Text variant="secondary" color="textMuted">
                {summary}
              </Text>
            )}
            <ProductFlags product={product} />
          </Column>
          {isSelected && <Icon name="check-circle" color="primary" />}
        </Touchable>
        <FavoriteButton product={product} />
      </View>
    </ListCardItem>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.primaryContainer },
  details: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
  },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
}));
