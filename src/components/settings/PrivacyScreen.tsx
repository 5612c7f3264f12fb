import type { ReactNode } from 'react';

import { Banner } from '../ui/Banner';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen>
      <Banner
        tone="primary"
        icon="shield-lock-outline"
        title="Your sheets and logs stay on this phone"
        message="Tankside has no account, ads or tracking."
      />
      <Section title="What leaves this phone">
        <ListCard>
          <ListRow
            icon="cloud-sync-outline"
            title="Catalog check"
            subtitle="At launch, the version of your catalog goes to the Tankside server."
          />
          <ListRow
            icon="message-alert-outline"
            title="Feedback"
            subtitle="The products you chose, your text and the time you wrote it."
          />
          <ListRow
            icon="weather-windy"
            title="Weather capture"
            subtitle="Your position, rounded to about half a mile (1 km), goes to the Tankside server and the forecaster. Tankside doesn’t keep it."
          />
          <ListRow
            icon="map-outline"
            title="The map"
            subtitle="Google or Apple sees which area is on screen."
          />
          <ListRow
            icon="cart-outline"
            title="The unlock"
            subtitle="Your app store handles the purchase, and is asked about it when the app opens."
          />
          <ListRow
            icon="export-variant"
            title="What you share"
            subtitle="Files and messages go only where you send them. Your phone’s own backup may include Tankside’s data."
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
