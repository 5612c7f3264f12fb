import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PurchaseResult } from '../../services/billing/Billing';
import { saveBillingResult } from '../../services/billing/entitlement';
import { useServices } from '../app/contexts';
import { useWrite } from '../app/useWrite';
import type { ScreenProps } from '../navigation/routes';
import { Banner, type BannerProps } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmphasisCard, ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useExclusiveAction } from '../ui/useExclusiveAction';

type Outcome = PurchaseResult['kind'];

const OUTCOME_BANNERS: Partial<Record<Outcome, BannerProps>> = {
  pending: {
    tone: 'neutral',
    icon: 'clock-outline',
    title: 'Your purchase is pending',
    message: 'Capture unlocks once the store confirms the payment.',
  },
  cancelled: { tone: 'neutral', title: 'Purchase canceled', message: 'You weren’t charged.' },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Try again. If you were charged, use Restore purchase.',
  },
  not_owned: {
    tone: 'neutral',
    title: 'No purchase to restore',
    message: 'Check that you’re signed in to the store account that bought it.',
  },
  unavailable: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'The store isn’t available',
    message: 'Check your connection and store account, then try again.',
  },
};

export function PurchaseScreen({ navigation }: ScreenProps<'Purchase'>): ReactNode {
  const services = useServices();
  const { billing } = services.device;
  const runWrite = useWrite();
  const { isRunning, runAction } = useExclusiveAction();
  const { weatherUnlocked, isPurchasePending } = useStore(services.entitlement.state);
  const price = useQuery({ queryKey: ['price'], queryFn: () => billing.getPrice() });
  const [lastOutcome, setLastOutcome] = useState<Outcome>();

  function callStore(request: () => Promise<PurchaseResult>): void {
    void runAction(async () => {
      const result = await request();
      setLastOutcome(result.kind);
      await runWrite(() => saveBillingResult(services, result));
    });
  }

  function getBanner(): BannerProps | undefined {
    if (lastOutcome && lastOutcome !== 'pending') return OUTCOME_BANNERS[lastOutcome];
    if (isPurchasePending) return OUTCOME_BANNERS.pending;
    return price.data === null ? OUTCOME_BANNERS.unavailable : undefined;
  }

  if (weatherUnlocked) {
    return (
      <EmptyState
        icon="lock-open-check-outline"
        title="Weather capture is unlocked"
        message="Tap Capture weather on any log that isn’t finished."
      >
        <Button label="Done" onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  const banner = getBanner();
  const footer = (
    <Column>
      {price.data ? (
        <Button
          label={`Unlock for ${price.data}`}
          isBusy={isRunning}
          isDisabled={isPurchasePending}
          onPress={() => callStore(() => billing.purchase())}
        />
      ) : (
        <Button
          label={price.isFetching ? 'Asking the store…' : 'Try the store again'}
          isBusy={price.isFetching}
          onPress={() => price.refetch()}
        />
      )}
      <Button
        variant="text"
        isCompact
        label="Restore purchase"
        isDisabled={isRunning}
        onPress={() => callStore(() => billing.restore())}
      />
    </Column>
  );

  return (
    <Screen footer={footer}>
      {banner && <Banner {...banner} />}
      <EmphasisCard>
        <Icon name="weather-windy" color="onEmphasisMuted" size={44} />
        <Text role="heading" variant="screenTitle" color="onEmphasis">
          Weather on every log, in one tap
        </Text>
        <Text color="onEmphasisMuted">Pay once. No subscription and no account.</Text>
      </EmphasisCard>
      <ListCard>
        <ListRow
          icon="compass-outline"
          title="Wind, temperature and sky"
          subtitle="With humidity and, where it’s forecast, gusts."
        />
        <ListRow
          icon="map-marker-radius-outline"
          title="For your field and this hour"
          subtitle="A forecast, not a reading at the boom. It needs a signal."
        />
        <ListRow
          icon="pencil-outline"
          title="By hand stays free"
          subtitle="Typed weather gets the same drift cautions."
        />
      </ListCard>
    </Screen>
  );
}
