import type { NotificationCategory } from '../../api/generated/api.schemas';
import type { IconName } from '../../components';
import type { Tone } from '../../constants/theme';

interface CategoryDefinition {
  label: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

export const NOTIFICATION_CATEGORIES: Record<NotificationCategory, CategoryDefinition> = {
  approvals: {
    label: 'Approvals',
    description: 'A request waits for your decision',
    icon: 'check-decagram-outline',
    tone: 'info',
  },
  requests: {
    label: 'Your requests',
    description: 'A request of yours is decided or paid',
    icon: 'receipt-text-outline',
    tone: 'info',
  },
  comments: {
    label: 'Comments',
    description: 'Someone comments on a request that involves you',
    icon: 'comment-outline',
    tone: 'info',
  },
  reminders: {
    label: 'Reminders',
    description: 'Something is still waiting for you, or is ready to pay',
    icon: 'clock-alert-outline',
    tone: 'warning',
  },
};
