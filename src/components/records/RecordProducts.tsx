import type { ReactNode } from 'react';

import { describeLogLine } from '../../services/logs/describeLog';
import { lacksRegistrationNumber } from '../../services/logs/listMissingDetails';
import type { Log } from '../../services/logs/logSchema';
import { CUSTOM_ORDER_TITLE } from '../../services/mix/mixLabels';
import { isCustomOrder } from '../../services/mix/mixProducts';
import { listProducts } from '../../services/sheets/sheetSchema';
import { capitalizeText } from '../../utils/text';
import { useFormatOptions } from '../app/useFormatOptions';
import { AmountCell } from '../sheets/AmountCell';
import { ProductHeading } from '../sheets/ProductHeading';
import { Card } from '../ui/Card';
import { Grid } from '../ui/layout';
import { Section } from '../ui/Section';
import { ValueList } from '../ui/ValueList';

export function RecordProducts({ log }: { log: Log }): ReactNode {
  const options = useFormatOptions();
  return (
    <Section
      title="Products"
      detail={isCustomOrder(listProducts(log.lines)) ? CUSTOM_ORDER_TITLE : undefined}
    >
      {log.lines.length === 0 && <ValueList items={[{ label: 'Products applied', value: null }]} />}
      {log.lines.map((line, index) => {
        const { rateText, total } = describeLogLine(line, log.details, options);

        return (
          <Card key={line.product.id}>
            <ProductHeading
              stepNumber={index + 1}
              product={line.product}
              subtitle={capitalizeText(line.product.ingredientStatement)}
            />
            <Grid columnCount={3}>
              <AmountCell label="Rate" value={rateText} />
              <AmountCell
                label="Total"
                value={total?.text ?? null}
                detail={total?.compoundText ?? undefined}
              />
              {(line.registrationNumber !== '' || lacksRegistrationNumber(line)) && (
                <AmountCell label="Reg. no." value={line.registrationNumber || null} />
              )}
            </Grid>
          </Card>
        );
      })}
    </Section>
  );
}
