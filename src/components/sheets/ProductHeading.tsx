import type { ReactNode } from 'react';

import type { Product } from '../../services/catalog/productSchema';
import { ProductFlags } from '../catalog/ProductFlags';
import { Column, Row, TextColumn, WrapRow } from '../ui/layout';
import { StepNumber } from '../ui/StepNumber';
import { Text } from '../ui/Text';

/** A longer name would take three lines beside the rate input. */
const MAX_SHORT_NAME_LENGTH = 24;

interface ProductHeadingProps {
  stepNumber: number;
  product: Product;
  subtitle?: string;
  /** The rate, or its input. It moves under the name when both do not fit. */
  children?: ReactNode;
}

export function ProductHeading({
  stepNumber,
  product,
  subtitle,
  children,
}: ProductHeadingProps): ReactNode {
  return (
    <WrapRow>
      <TextColumn minWidth={product.name.length > MAX_SHORT_NAME_LENGTH ? 240 : 160}>
        <Row gap="md">
          <StepNumber value={stepNumber} />
          <Column isFlexible>
            <Text variant="title">{product.name}</Text>
            {subtitle ? (
              <Text variant="secondary" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
            <ProductFlags product={product} />
          </Column>
        </Row>
      </TextColumn>
      {children}
    </WrapRow>
  );
}
