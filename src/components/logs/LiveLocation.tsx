import { memo, useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Device } from '../../services/device/Device';
import { captureLocation, type LocationStatus } from '../../services/logs/logLocation';
import type { LocationFix } from '../../services/logs/logSchema';
import { useServices } from '../app/contexts';
import { useForegroundValue } from '../app/useForegroundValue';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { LocationCard } from './LocationCard';

type LocationProblem = Exclude<LocationStatus, 'located' | 'locating'> | 'approximate';

interface ProblemBanner {
  title: string;
  message: string;
  /** True if the user resolves it in the system settings. */
  isSystemSetting?: boolean;
}

const PROBLEM_BANNERS: Record<LocationProblem, ProblemBanner> = {
  denied: {
    title: 'Tankside can’t use your location',
    message: 'This log is kept without coordinates.',
    isSystemSetting: true,
  },
  services_off: {
    title: 'Location is switched off',
    message: 'Turn it on for this phone, then get the location again.',
    isSystemSetting: true,
  },
  approximate: {
    title: 'Precise location is off',
    message: 'The position may be far from the field.',
    isSystemSetting: true,
  },
  timed_out: { title: 'No GPS fix yet', message: 'Move into the open and try again.' },
  write_failed: {
    title: 'Couldn’t save the location',
    message: 'Free some storage and try again.',
  },
};

async function readPermissionProblem({ location }: Device): Promise<LocationProblem | undefined> {
  const status = await location.getPermissionStatus();
  return status === 'denied' || status === 'services_off' ? status : undefined;
}

interface LiveLocationProps {
  logId: string;
  locationFix: LocationFix | null;
}

export const LiveLocation = memo(function LiveLocation({
  logId,
  locationFix,
}: LiveLocationProps): ReactNode {
  const services = useServices();
  const status = useStore(services.locationStatuses, (statuses) => statuses[logId]);
  const permissionProblem = useForegroundValue(readPermissionProblem);
  const isLocating = status === 'locating';
  const requestFix = (): void => void captureLocation(services, logId);

  // Retries once the user returns from the system settings with the cause resolved.
  useEffect(() => {
    if (status !== 'denied' && status !== 'services_off') return;
    const { location, system } = services.device;
    return system.subscribeToForeground(async () => {
      if (['granted', 'approximate'].includes(await location.getPermissionStatus())) {
        await captureLocation(services, logId);
      }
    });
  }, [logId, services, status]);

  function getProblem(): LocationProblem | undefined {
    if (status === 'locating') return undefined;
    if (status !== undefined && status !== 'located') return status;
    // After a restart no request has been made, so the permission explains a missing fix.
    if (!locationFix) return permissionProblem;
    return locationFix.isApproximate ? 'approximate' : undefined;
  }

  const problemName = getProblem();
  const problem = problemName && PROBLEM_BANNERS[problemName];
  const settingsAction = {
    label: 'Open location settings',
    onPress: (): void => void services.device.system.openAppSettings(),
  };
  return (
    <>
      {locationFix && (
        <LocationCard
          locationFix={locationFix}
          control={
            <IconButton
              icon="crosshairs-gps"
              color="primary"
              accessibilityLabel="Retake location"
              disabled={isLocating}
              onPress={requestFix}
            />
          }
        />
      )}
      {problem && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          title={problem.title}
          message={problem.message}
          action={problem.isSystemSetting ? settingsAction : undefined}
        />
      )}
      {(!locationFix || isLocating) && (
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={isLocating ? 'Finding your location…' : 'Get location'}
          isBusy={isLocating}
          onPress={requestFix}
        />
      )}
    </>
  );
});
