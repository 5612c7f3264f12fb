import type { ReactNode } from 'react';

import type { Job } from '../../services/sheets/calculateSheet';
import { describeLine } from '../../services/sheets/describeSheet';
import type { SheetLine } from '../../services/sheets/sheetSchema';
import { joinParts } from '../../utils/text';
import { useFormatOptions } from '../app/useFormatOptions';
import { Icon } from '../ui/Icon';
import { Grid, Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { AmountCell } from './AmountCell';

export function LineAmounts({ line, job }: { line: SheetLine; job: Job }): ReactNode {
  const { amounts, requiredContainersText } = describeLine(line, job, useFormatOptions());
  if (job.tankCount === 0) return null;
  return (
    <>
      <Grid columnCount={amounts.length === 3 ? 3 : 2}>
        {amounts.map(({ label, text, compoundText, containerText }, index) => (
          <AmountCell
            key={index}
            label={label}
            value={text}
            detail={joinParts([compoundText, containerText], '\n')}
          />
        ))}
      </Grid>
      {requiredContainersText !== null && (
        <Row>
          <Icon name="package-variant-closed" color="primary" size={20} />
          <Text variant="label" color="primary">
            {requiredContainersText}
          </Text>
        </Row>
      )}
    </>
  );
}
