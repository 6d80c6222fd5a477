export function ApplianceRemindersScreen() {
  return null;
}
