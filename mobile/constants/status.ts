import type { Status } from '@duovink/core';
import type { BadgeColor } from '../components/ui/Badge';
import type { IconName } from '../components/ui/Icon';

/** Green and a tick are for an approval alone. */
export const STATUS_LOOK: Record<Status, { color: BadgeColor; stripe: string; icon: IconName }> = {
  pending: { color: 'yellow', stripe: 'bg-yellow', icon: 'hourglass-outline' },
  offered: { color: 'yellow', stripe: 'bg-yellow', icon: 'hourglass-outline' },
  accepted: { color: 'blue', stripe: 'bg-blue', icon: 'eye-outline' },
  approved: { color: 'green', stripe: 'bg-approve', icon: 'checkmark-circle' },
  rejected: { color: 'red', stripe: 'bg-reject', icon: 'close-circle' },
  expired: { color: 'red', stripe: 'bg-notice', icon: 'hand-left' },
  cancelled: { color: 'ink-soft', stripe: 'bg-ink-soft', icon: 'remove-circle' },
};
