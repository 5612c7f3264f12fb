import type { ReactNode } from 'react';

import type { Device } from '../../services/device/Device';
import { useServices } from '../app/contexts';
import { useForegroundValue } from '../app/useForegroundValue';
import { Badge, type BadgeProps } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const STATUS_BADGES = {
  granted: { label: 'Allowed', tone: 'primary' },
  undetermined: { label: 'Not asked yet' },
  denied: { label: 'Not allowed', tone: 'warning' },
  approximate: { label: 'Approximate', tone: 'warning' },
  services_off: { label: 'Switched off', tone: 'warning' },
} satisfies Record<string, BadgeProps>;

async function readPermissionBadges({
  location,
  reminders,
}: Device): Promise<Record<'location' | 'notifications', BadgeProps>> {
  return {
    location: STATUS_BADGES[await location.getPermissionStatus()],
    notifications: STATUS_BADGES[await reminders.getPermissionStatus()],
  };
}

export function PermissionsSection(): ReactNode {
  const { system } = useServices().device;
  const badges = useForegroundValue(readPermissionBadges);
  const openAppSettings = (): void => void system.openAppSettings();
  return (
    <Section title="Permissions">
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title="Location"
          subtitle="Puts the field’s position on a log"
          accessory={badges && <Badge {...badges.location} />}
          trailingIcon="open-in-new"
          onPress={openAppSettings}
        />
        <ListRow
          icon="bell-outline"
          title="Notifications"
          subtitle="Hourly, while a log is open"
          accessory={badges && <Badge {...badges.notifications} />}
          trailingIcon="open-in-new"
          onPress={openAppSettings}
        />
        {system.openExactAlarmSettings && (
          <ListRow
            icon="alarm"
            title="On-time reminders"
            subtitle="Allow alarms, or Android may deliver reminders late"
            trailingIcon="open-in-new"
            onPress={() => system.openExactAlarmSettings?.()}
          />
        )}
      </ListCard>
    </Section>
  );
}
