import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Log } from '../../services/logs/logSchema';
import { captureWeather, type CaptureOutcome } from '../../services/logs/logWeather';
import { useServices } from '../app/contexts';
import { useStackNavigation } from '../navigation/routes';
import { Banner, type BannerProps } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row, WrapRow } from '../ui/layout';
import { Text } from '../ui/Text';
import { WeatherSnapshots } from './WeatherSnapshots';

const FAILURES: Partial<Record<CaptureOutcome, Omit<BannerProps, 'tone'>>> = {
  unavailable: {
    icon: 'cloud-off-outline',
    title: 'Couldn’t get the weather',
    message: 'You may be offline. Retry, or enter it by hand.',
  },
  no_location: {
    icon: 'map-marker-off-outline',
    title: 'Capture needs your location',
    message: 'Get a location and retry, or enter it by hand.',
  },
  write_failed: { title: 'Couldn’t save the weather', message: 'Free some storage and retry.' },
};

export function WeatherCard({ log }: { log: Log }): ReactNode {
  const navigation = useStackNavigation();
  const services = useServices();
  const isUnlocked = useStore(
    services.entitlement.state,
    (entitlement) => entitlement.weatherUnlocked,
  );
  const capture = useMutation({ mutationFn: () => captureWeather(services, log) });
  const failure = capture.data && FAILURES[capture.data];

  function openManualEntry(): void {
    capture.reset();
    navigation.navigate('WeatherForm', { log });
  }

  return (
    <Card>
      {log.weatherSnapshots.length === 0 && (
        <Row gap="md">
          <Icon name="weather-windy" color="primary" />
          <Column isFlexible>
            <Text variant="title">No weather yet</Text>
            <Text variant="secondary" color="textMuted">
              Many states require wind and temperature on the record.
            </Text>
          </Column>
        </Row>
      )}
      <WeatherSnapshots log={log} />
      {failure && <Banner tone="warning" {...failure} />}
      <WrapRow gap="xs">
        <Button
          variant="secondary"
          isCompact
          icon={isUnlocked ? undefined : 'lock-outline'}
          label={failure ? 'Retry' : 'Capture weather'}
          isBusy={capture.isPending}
          flexGrow={1}
          onPress={() => (isUnlocked ? capture.mutate() : navigation.navigate('Purchase'))}
        />
        <Button
          variant="text"
          isCompact
          label="Enter by hand"
          flexGrow={1}
          onPress={openManualEntry}
        />
      </WrapRow>
    </Card>
  );
}
