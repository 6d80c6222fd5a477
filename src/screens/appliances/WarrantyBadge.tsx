import type { IconName } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import type { WarrantyState, WarrantyStatus } from '../../domain/warranty';
import type { Tone } from '../../theme';

export const WARRANTY_APPEARANCES: Record<WarrantyState, { tone: Tone; icon: IconName }> = {
  active: { tone: 'success', icon: 'shield-checkmark' },
  expiring: { tone: 'warning', icon: 'time' },
  expired: { tone: 'error', icon: 'close-circle' },
  none: { tone: 'neutral', icon: 'shield-outline' },
};

export function WarrantyBadge({ status }: { status: WarrantyStatus }) {
  return <StatusPill label={status.label} {...WARRANTY_APPEARANCES[status.state]} />;
}
