import type { ReactNode } from 'react';

import { useServices } from '../app/contexts';
import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

const CC_BY_URL = 'https://creativecommons.org/licenses/by/4.0/';

export function CreditsScreen(): ReactNode {
  const { system } = useServices().device;
  return (
    <Screen>
      <Banner
        tone="neutral"
        title="The catalog isn’t a label"
        message="An AI model assigned most formulations, groups and severities. No agronomist has reviewed them."
      />
      <Section title="Products">
        <ListCard>
          <ListRow
            title="US EPA"
            subtitle="Pesticide Product Information System and Restricted Use Product report. Public domain."
          />
          <ListRow title="New York State DEC" subtitle="Product registrations." />
          <ListRow
            title="SprayMap (spraymapca.org)"
            subtitle="California pesticide use reports, adapted. CC BY 4.0."
          />
          <ListRow
            title="Labels, extension and research"
            subtitle="Each precaution names its own source."
          />
        </ListCard>
      </Section>
      <Section title="Weather">
        <ListCard>
          <ListRow title="US National Weather Service" subtitle="Forecast grid. Open data." />
          <ListRow title="MET Norway" subtitle="Forecasts, with units converted. CC BY 4.0." />
        </ListCard>
      </Section>
      <Section title="Licenses">
        <ListCard>
          <ListRow
            title="CC BY 4.0"
            trailingIcon="open-in-new"
            onPress={() => system.openUrl(CC_BY_URL)}
          />
          <ListRow
            title="Barlow"
            subtitle="The Barlow Project Authors. SIL Open Font License 1.1."
          />
          <ListRow title="Material Design Icons" subtitle="Pictogrammers. Apache License 2.0." />
        </ListCard>
      </Section>
    </Screen>
  );
}
