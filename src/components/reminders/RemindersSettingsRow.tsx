export function RemindersSettingsRow() {
  return null;
}
