/** User-facing text that several features share. */
export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Your changes are still here, so try again.';
export const DELETE_FAILED_MESSAGE = 'Couldn’t delete it. Nothing was changed, so try again.';

export const INDEPENDENCE_DISCLAIMER =
  'Nameplate is independent. It is not connected with any manufacturer, retailer, repairer or warranty provider.';
export const ADVICE_DISCLAIMER =
  'Reminders and records do not replace the manufacturer’s instructions or professional advice.';
