import type { ReactNode } from 'react';

import { Header } from '../navigation/Header';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { WrapRow } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { MixingOrder } from './MixingOrder';
import { ProductCounter } from './ProductCounter';

export function FormProductsScreen({ navigation }: ScreenProps<'FormProducts'>): ReactNode {
  const footer = (
    <WrapRow>
      <Button
        variant="secondary"
        icon="plus"
        label="Add products"
        flexGrow={1}
        onPress={() => navigation.navigate('ProductPicker', { listName: 'form' })}
      />
      <Button label="Done" flexGrow={4} onPress={navigation.goBack} />
    </WrapRow>
  );
  return (
    <Screen footer={footer}>
      <Header action={<ProductCounter listName="form" />} />
      <MixingOrder listName="form" />
    </Screen>
  );
}
