export const FREE_APPLIANCE_LIMIT = 2;

/** Maximum text lengths, in Unicode code points. */
export const MAX_NAME_LENGTH = 80;
export const MAX_IDENTIFIER_LENGTH = 60;
export const MAX_PARTS_USED_LENGTH = 500;
export const MAX_FILE_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;

/** The largest price or cost, in major currency units. */
export const MAX_AMOUNT = 10_000_000;

export const WARRANTY_EXPIRING_DAYS = 60;
export const DEFAULT_LEAD_DAYS = 30;
export const MAX_LEAD_DAYS = 180;
export const MAX_REPEAT_EVERY = { days: 365, months: 60 } as const;
export const MAX_SCHEDULED_NOTIFICATIONS = 50;

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_ATTACHMENT_BYTES = 50 * BYTES_PER_MEGABYTE;
/** Space to leave free: Android's free-space figure includes blocks that apps cannot use. */
export const FREE_SPACE_MARGIN_BYTES = 20 * BYTES_PER_MEGABYTE;

export const MAX_BACKUP_ENTRY_COUNT = 100_000;
export const MAX_BACKUP_DATA_BYTES = 50 * BYTES_PER_MEGABYTE;
export const BACKUP_OVERDUE_DAYS = 90;

export const MAX_IMPORT_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_ROW_COUNT = 10_000;
