import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../config/theme';
import { formatProductRole } from '../../services/catalog/productLabels';
import type { Product } from '../../services/catalog/productSchema';
import { getOrderTitle, TOP_UP_STEP_TEXT, WATER_STEP_TEXT } from '../../services/mix/mixLabels';
import { isCustomOrder, moveProduct, removeProduct } from '../../services/mix/mixProducts';
import { sortProductsByMixRank } from '../../services/mix/sortProductsByMixRank';
import { joinParts } from '../../utils/text';
import { FormulationBadge } from '../catalog/FormulationBadge';
import { formatProductFlags, ProductFlags } from '../catalog/ProductFlags';
import { useStackNavigation, type ProductListName } from '../navigation/routes';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row, TextColumn, WrapRow } from '../ui/layout';
import { Section } from '../ui/Section';
import { STEP_NUMBER_SIZE, StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DOUBLE_TAP_COOLDOWN_MS, useExclusiveAction } from '../ui/useExclusiveAction';
import { createThemedStyles } from '../ui/useTheme';
import { LabelReminder } from './LabelReminder';
import { PrecautionBanners } from './PrecautionBanners';
import { useProductList } from './useProductList';

function WaterStep({ icon, text }: { icon: IconName; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.waterStep}>
      <View style={styles.waterIcon}>
        <Icon name={icon} />
      </View>
      <Text variant="secondary" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

/** A mix's precautions and numbered order, with the controls to remove and reorder. */
export function MixingOrder({ listName }: { listName: ProductListName }): ReactNode {
  const navigation = useStackNavigation();
  const styles = useStyles();
  const { products, updateProducts } = useProductList(listName);
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  // The next row moves under the finger, so a double tap would remove that product too.
  const { isRunning: isRemoving, runAction: runRemoval } =
    useExclusiveAction(DOUBLE_TAP_COOLDOWN_MS);
  const canReorder = products.length > 1;
  const isReordering = canReorder && isReorderRequested;

  function renderControls(product: Product, index: number): ReactNode {
    const moveToIndex = (targetIndex: number): void =>
      void updateProducts((current) => moveProduct(current, product, targetIndex));
    if (!isReordering) {
      return (
        <IconButton
          icon="close"
          accessibilityLabel={`Remove ${product.name}`}
          disabled={isRemoving}
          onPress={() =>
            runRemoval(() => updateProducts((current) => removeProduct(current, product.id)))
          }
        />
      );
    }
    return (
      <>
        <IconButton
          icon="arrow-up"
          color="primary"
          accessibilityLabel={`Move ${product.name} up`}
          disabled={index === 0}
          onPress={() => moveToIndex(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          color="primary"
          accessibilityLabel={`Move ${product.name} down`}
          disabled={index === products.length - 1}
          onPress={() => moveToIndex(index + 1)}
        />
      </>
    );
  }

  const reorderAction = {
    label: isReordering ? 'Done reordering' : 'Reorder',
    onPress: (): void => setIsReorderRequested(!isReordering),
  };
  return (
    <>
      <PrecautionBanners products={products} />
      <Section title={getOrderTitle(products)} action={canReorder ? reorderAction : undefined}>
        <ListCard>
          <WaterStep icon="water-outline" text={WATER_STEP_TEXT} />
          {products.map((product, index) => (
            <View key={product.id} style={styles.productStep}>
              <Touchable
                aria-label={`Step ${index + 1}: ${product.name}`}
                accessibilityHint={joinParts([
                  formatProductFlags(product),
                  formatProductRole(product),
                ])}
                onPress={() => navigation.navigate('ProductDetail', { product, listName })}
                style={styles.product}
              >
                <StepNumber value={index + 1} />
                <WrapRow isFlexible gap="xs">
                  <TextColumn>
                    <Text variant="title">{product.name}</Text>
                    <Text variant="secondary" color="textMuted">
                      {formatProductRole(product)}
                    </Text>
                    <ProductFlags product={product} />
                  </TextColumn>
                  {!isReordering && <FormulationBadge product={product} />}
                </WrapRow>
              </Touchable>
              {renderControls(product, index)}
            </View>
          ))}
          <WaterStep icon="water" text={TOP_UP_STEP_TEXT} />
        </ListCard>
        {isCustomOrder(products) && (
          <Button
            variant="secondary"
            isCompact
            icon="restore"
            label="Reset to the guideline order"
            onPress={() => updateProducts(sortProductsByMixRank)}
          />
        )}
        <LabelReminder />
      </Section>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  waterStep: { padding: SPACING.md, backgroundColor: colors.surfaceMuted },
  waterIcon: { width: STEP_NUMBER_SIZE, alignItems: 'center' },
  productStep: { flexDirection: 'row' },
  product: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
