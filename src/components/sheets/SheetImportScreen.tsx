import { useState, type ReactNode } from 'react';

import { saveImportedSheet } from '../../services/backup/sheetFile';
import { isCustomProduct } from '../../services/catalog/customProducts';
import { getOrderTitle } from '../../services/mix/mixLabels';
import { calculateJob } from '../../services/sheets/calculateSheet';
import { describeJobInputs } from '../../services/sheets/describeSheet';
import { formatRate } from '../../services/sheets/rates';
import { getSheetTitle, listProducts } from '../../services/sheets/sheetSchema';
import { useServices } from '../app/contexts';
import { useFormatOptions } from '../app/useFormatOptions';
import { useWrite } from '../app/useWrite';
import { FooterHint } from '../forms/FooterHint';
import { LabelReminder } from '../mix/LabelReminder';
import { PrecautionBanners } from '../mix/PrecautionBanners';
import { useHazardConfirmation } from '../mix/useHazardConfirmation';
import type { ScreenProps } from '../navigation/routes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { useExclusiveRunner } from '../ui/useExclusiveAction';
import { ValueList } from '../ui/ValueList';
import { JobSummary } from './JobSummary';
import { LineAmounts } from './LineAmounts';
import { ProductHeading } from './ProductHeading';

export function SheetImportScreen({ navigation, route }: ScreenProps<'SheetImport'>): ReactNode {
  const { plan } = route.params;
  const services = useServices();
  const options = useFormatOptions();
  const runWrite = useWrite();
  const confirmHazards = useHazardConfirmation();
  const runAction = useExclusiveRunner();
  const [sheetId] = useState(() => services.device.generateId());
  const job = calculateJob(plan);
  const products = listProducts(plan.lines);
  const customNames = products.filter(isCustomProduct).map(({ name }) => name);

  async function savePlan(): Promise<void> {
    if (!(await confirmHazards({ products, confirmLabel: 'Save anyway' }))) return;
    if (await runWrite(() => saveImportedSheet(services, sheetId, plan))) {
      navigation.replace('SheetEditor', { sheetId });
    }
  }

  const footer = (
    <>
      <FooterHint text="This is a preview. Nothing is saved yet." />
      <Button label="Save to my sheets" onPress={() => runAction(savePlan)} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Column>
        <Text role="heading" variant="screenTitle">
          {getSheetTitle(plan)}
        </Text>
        {plan.fieldName !== '' && <Text color="textMuted">{plan.fieldName}</Text>}
      </Column>
      <PrecautionBanners products={products} />
      <JobSummary job={job} />
      <ValueList items={describeJobInputs(job, options)} />
      <Section title={getOrderTitle(products)}>
        {plan.lines.map((line, index) => (
          <Card key={line.product.id}>
            <ProductHeading stepNumber={index + 1} product={line.product}>
              <Text variant="amount" color="primary">
                {formatRate(line, options)}
              </Text>
            </ProductHeading>
            <LineAmounts line={line} job={job} />
          </Card>
        ))}
      </Section>
      {customNames.length > 0 && (
        <Banner
          tone="neutral"
          title="Entered by the sender"
          message={`Saving adds ${customNames.join(', ')} to your own products.`}
        />
      )}
      <LabelReminder />
    </Screen>
  );
}
