import type { StoreStatus } from '../../platform/billing';
import type { Tone } from '../../theme';

interface StoreMessage {
  message: string;
  tone: Tone;
}

const NOT_COMPLETED: StoreMessage = { message: 'Purchase not completed', tone: 'error' };
const NO_PURCHASE: StoreMessage = { message: 'No earlier purchase found', tone: 'neutral' };

/** What the sheet says after Buy or Restore purchase. `owned` shows the success state instead. */
export const STORE_MESSAGES: Record<Exclude<StoreStatus, 'owned'>, StoreMessage> = {
  cancelled: NOT_COMPLETED,
  failed: NOT_COMPLETED,
  unavailable: { message: 'Store unavailable, try again', tone: 'error' },
  pending: { message: 'Waiting for approval', tone: 'warning' },
  notOwned: NO_PURCHASE,
  revoked: NO_PURCHASE,
};
