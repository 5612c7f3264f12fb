import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { createDraftLine } from '../../services/sheets/sheetFormValues';
import { useFormatOptions } from '../app/useFormatOptions';
import { useStackNavigation } from '../navigation/routes';
import { useOpenNewSheet } from '../sheets/useOpenNewSheet';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/DialogProvider';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';
import { screenStyles, TabScreen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { MixingOrder } from './MixingOrder';
import { ProductCounter } from './ProductCounter';
import { useProductList } from './useProductList';

function MixBuilder(): ReactNode {
  const navigation = useStackNavigation();
  const options = useFormatOptions();
  const { confirmAction } = useDialogs();
  const openNewSheet = useOpenNewSheet();
  const { products, updateProducts } = useProductList('mix');

  function createSheet(): Promise<void> {
    return openNewSheet({ lines: products.map((product) => createDraftLine(product, options)) });
  }

  async function clearMix(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Start a new mix?',
      message: 'This clears the products here. Saved sheets keep theirs.',
      confirmLabel: 'Clear the mix',
    });
    if (isConfirmed) await updateProducts(() => []);
  }

  return (
    <>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <MixingOrder listName="mix" />
        <Column style={styles.links}>
          <TextButton
            label="Send feedback about a missing precaution"
            onPress={() => navigation.navigate('FeedbackForm')}
          />
          <TextButton label="Start a new mix" onPress={clearMix} />
        </Column>
      </ScrollView>
      <View style={styles.footer}>
        <Button label="Create Mix Sheet" onPress={createSheet} />
      </View>
    </>
  );
}

export function MixScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { products } = useProductList('mix');
  const openPicker = (): void => navigation.navigate('ProductPicker', { listName: 'mix' });

  if (products.length === 0) {
    return (
      <TabScreen title="Mix">
        <EmptyState
          title="What’s going in the tank?"
          message="Pick your products to get the mixing order and any known problems between them."
        >
          <Button icon="plus" label="Add products" onPress={openPicker} />
        </EmptyState>
      </TabScreen>
    );
  }

  const actions = (
    <>
      <ProductCounter listName="mix" />
      <Button
        variant="secondary"
        isCompact
        icon="plus"
        label="Add"
        accessibilityLabel="Add products"
        onPress={openPicker}
      />
    </>
  );
  return (
    <TabScreen title="Mix" actions={actions}>
      <MixBuilder />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  links: { marginVertical: -SPACING.sm },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
