import type { ReactNode } from 'react';

import { isCustomProduct } from '../../services/catalog/customProducts';
import {
  describeProduct,
  FORMULATION_LABELS,
  FORMULATION_SOURCE_LABELS,
} from '../../services/catalog/productLabels';
import { useServices } from '../app/contexts';
import { useCollection, useRecord } from '../app/useRecords';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { useProductList } from '../mix/useProductList';
import { Header } from '../navigation/Header';
import type { ScreenProps } from '../navigation/routes';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card, ListCard } from '../ui/Card';
import { Column, Row, WrapRow } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ValueList } from '../ui/ValueList';
import { FormulationBadge } from './FormulationBadge';

export function ProductDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProductDetail'>): ReactNode {
  const { listName } = route.params;
  const { customProducts, favorites } = useServices();
  useCollection(favorites);
  const isCustom = isCustomProduct(route.params.product);
  const customProduct = useRecord(customProducts, isCustom ? route.params.product.id : null);
  const product = customProduct.record ?? route.params.product;
  const { products, toggleProduct } = useProductList(listName);
  const isSelected = products.some(({ id }) => id === product.id);

  const footer = (
    <Button
      variant={isSelected ? 'secondary' : 'primary'}
      icon={isSelected ? 'minus' : 'plus'}
      label={isSelected ? 'Remove from mix' : 'Add to mix'}
      onPress={() => toggleProduct(product, isSelected)}
    />
  );

  return (
    <Screen footer={footer}>
      <Header action={<FavoriteButton product={product} />} />
      <Column gap="xs">
        <Text role="heading" variant="screenTitle">
          {product.name}
        </Text>
        <WrapRow>
          {product.manufacturer !== '' && <Text color="textMuted">{product.manufacturer}</Text>}
          {isCustom && <Badge tone="primary" label="Your own product" />}
          {product.isRestrictedUse && <Badge tone="warning" label="Restricted use" />}
        </WrapRow>
      </Column>
      <Card>
        <Row gap="md">
          <FormulationBadge product={product} />
          <Text variant="title">{FORMULATION_LABELS[product.formulation]}</Text>
        </Row>
        <Text
          variant="secondary"
          color={product.formulationSource === 'uncertain' ? 'warning' : 'textMuted'}
        >
          {FORMULATION_SOURCE_LABELS[product.formulationSource]}
        </Text>
      </Card>
      <ValueList items={describeProduct(product)} />
      <ListCard>
        <ListRow
          icon="pencil-outline"
          title={isCustom ? 'Edit or delete' : 'Copy and correct'}
          subtitle={
            isCustom ? undefined : 'If your label says something else, make your own version.'
          }
          onPress={() => navigation.navigate('CustomProduct', { baseProduct: product, listName })}
        />
      </ListCard>
    </Screen>
  );
}
