export function UrgentReminderBanner() {
  return null;
}
