import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { syncReminders } from '../../services/logs/reminders';
import { useServices } from '../app/contexts';
import { Banner } from '../ui/Banner';

export function ReminderBanner(): ReactNode {
  const services = useServices();
  switch (useStore(services.reminderStatus)) {
    case 'scheduled':
      return null;
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title="Notifications are off"
          message="The timer runs, but you won’t get hourly reminders."
          action={{
            label: 'Open notification settings',
            onPress: () => services.device.system.openAppSettings(),
          }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title="Reminders couldn’t be set"
          message="The timer runs without them."
          action={{ label: 'Set reminders again', onPress: () => syncReminders(services) }}
        />
      );
  }
}
