export const EVENT_TYPE_DISPLAY = {
  maintenance: { label: 'Maintenance', icon: 'sparkles-outline', tone: 'primary' },
  repair: { label: 'Repair', icon: 'construct-outline', tone: 'warning' },
} as const;
