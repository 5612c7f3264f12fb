import { memo, type ReactNode } from 'react';

import type { Job } from '../../services/sheets/calculateSheet';
import {
  describeCoveredJob,
  describeLoadGroups,
  NOTHING_TO_MIX_TITLE,
} from '../../services/sheets/describeSheet';
import { formatQuantity, VOLUME } from '../../utils/quantities';
import { formatInteger, joinParts } from '../../utils/text';
import { useFormatOptions } from '../app/useFormatOptions';
import { EmphasisCard } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Column, Grid, Row } from '../ui/layout';
import { TankGauge } from '../ui/TankGauge';
import { Text } from '../ui/Text';

interface GaugeRowProps {
  fillRatio: number;
  title: string;
  detail: string;
}

const GaugeRow = memo(function GaugeRow({ fillRatio, title, detail }: GaugeRowProps): ReactNode {
  return (
    <Row accessible>
      <TankGauge fillRatio={fillRatio} />
      <Column isShrinkable>
        <Text variant="bodyStrong" color="onEmphasis">
          {title}
        </Text>
        <Text variant="secondary" color="onEmphasisMuted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
});

interface JobSummaryProps {
  job: Job | null;
  /** Shown under the loads, if there are any. */
  children?: ReactNode;
}

export function JobSummary({ job, children }: JobSummaryProps): ReactNode {
  const options = useFormatOptions();
  if (!job) {
    return (
      <EmphasisCard>
        <GaugeRow
          fillRatio={0}
          title="Your loads show here"
          detail="They need the field size, spray volume and tank size."
        />
      </EmphasisCard>
    );
  }

  const groups = describeLoadGroups(job, options);
  const [firstGroup] = groups;
  const lastGroup = groups.at(-1);
  if (!firstGroup || !lastGroup) {
    const fillRatio = Number(job.residualVolumeGal) / Number(job.tankSizeGal);
    return (
      <EmphasisCard>
        <GaugeRow
          fillRatio={fillRatio}
          title={NOTHING_TO_MIX_TITLE}
          detail={describeCoveredJob(job, options)}
        />
      </EmphasisCard>
    );
  }

  return (
    <EmphasisCard>
      <Grid columnCount={3}>
        <Figure
          value={formatInteger(job.tankCount)}
          label={job.tankCount === 1 ? 'Tank' : 'Tanks'}
        />
        <Figure value={firstGroup.areaText} label={job.tankCount === 1 ? 'Covered' : 'Per tank'} />
        {lastGroup.fillText === firstGroup.fillText ? (
          <Figure value={formatQuantity(job.totalVolumeGal, VOLUME, options)} label="In all" />
        ) : (
          <Figure value={lastGroup.areaText} label={lastGroup.label} />
        )}
      </Grid>
      <Grid columnCount={2}>
        {groups.map(({ fillRatio, fillText, rangeText, residualText }) => (
          <GaugeRow
            key={rangeText}
            fillRatio={fillRatio}
            title={fillText}
            detail={joinParts([rangeText, residualText], ', with ')}
          />
        ))}
      </Grid>
      {children}
    </EmphasisCard>
  );
}
