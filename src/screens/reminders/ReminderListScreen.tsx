export function ReminderListScreen() {
  return null;
}
