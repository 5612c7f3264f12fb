import type { FeedbackReport } from '../../services/feedback/feedbackSchema';
import type { BadgeProps } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

interface StatusPresentation {
  badge: BadgeProps;
  icon: IconName;
  message: string;
}

export const FEEDBACK_STATUSES: Record<FeedbackReport['status'], StatusPresentation> = {
  queued: {
    badge: { label: 'Queued' },
    icon: 'cloud-clock-outline',
    message: 'It’s saved on this phone, and goes out once you’re online.',
  },
  sent: {
    badge: { label: 'Sent', tone: 'primary' },
    icon: 'check',
    message: 'Thank you. If it’s confirmed, the precaution arrives with a catalog update.',
  },
  rejected: {
    badge: { label: 'Rejected', tone: 'danger' },
    icon: 'alert-circle-outline',
    message: 'The server refused this report, so it won’t be sent again.',
  },
};
