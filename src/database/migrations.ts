/**
 * The statements at index N migrate schema N to schema N + 1. The list is append-only: users'
 * databases have already run the released entries. Each string holds exactly one statement.
 */
export const DATABASE_MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE appliances (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      brand TEXT,
      model TEXT,
      serial TEXT,
      room TEXT,
      retailer TEXT,
      purchaseDate TEXT,
      priceMinor INTEGER,
      currency TEXT NOT NULL,
      installDate TEXT,
      warrantyExpiry TEXT,
      notes TEXT,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    `CREATE TABLE parts (
      id TEXT PRIMARY KEY NOT NULL,
      applianceId TEXT NOT NULL REFERENCES appliances (id) ON DELETE CASCADE,
      kind TEXT NOT NULL,
      label TEXT NOT NULL,
      partNumber TEXT NOT NULL,
      notes TEXT,
      sortIndex INTEGER NOT NULL
    )`,
    `CREATE TABLE reminders (
      id TEXT PRIMARY KEY NOT NULL,
      applianceId TEXT NOT NULL REFERENCES appliances (id) ON DELETE CASCADE,
      kind TEXT NOT NULL,
      title TEXT NOT NULL,
      dueDate TEXT NOT NULL,
      timeOfDay TEXT NOT NULL,
      repeatUnit TEXT NOT NULL,
      repeatEvery INTEGER NOT NULL,
      leadDays INTEGER NOT NULL,
      state TEXT NOT NULL,
      notificationId TEXT
    )`,
    `CREATE TABLE events (
      id TEXT PRIMARY KEY NOT NULL,
      applianceId TEXT NOT NULL REFERENCES appliances (id) ON DELETE CASCADE,
      type TEXT NOT NULL,
      date TEXT NOT NULL,
      title TEXT NOT NULL,
      partsUsed TEXT,
      technician TEXT,
      costMinor INTEGER,
      notes TEXT,
      reminderId TEXT REFERENCES reminders (id) ON DELETE SET NULL
    )`,
    `CREATE TABLE attachments (
      id TEXT PRIMARY KEY NOT NULL,
      applianceId TEXT NOT NULL REFERENCES appliances (id) ON DELETE CASCADE,
      eventId TEXT REFERENCES events (id) ON DELETE SET NULL,
      kind TEXT NOT NULL,
      displayName TEXT NOT NULL,
      mimeType TEXT NOT NULL,
      relPath TEXT NOT NULL UNIQUE,
      sizeBytes INTEGER NOT NULL,
      addedAt TEXT NOT NULL
    )`,
    'CREATE INDEX partsByAppliance ON parts (applianceId)',
    'CREATE INDEX remindersByAppliance ON reminders (applianceId)',
    'CREATE INDEX eventsByAppliance ON events (applianceId)',
    'CREATE INDEX eventsByReminder ON events (reminderId) WHERE reminderId IS NOT NULL',
    'CREATE INDEX attachmentsByAppliance ON attachments (applianceId)',
    'CREATE INDEX attachmentsByEvent ON attachments (eventId) WHERE eventId IS NOT NULL',
  ],
  ['ALTER TABLE appliances ADD COLUMN category TEXT'],
];

export const SCHEMA_VERSION = DATABASE_MIGRATIONS.length;
