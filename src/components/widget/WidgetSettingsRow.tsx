export function WidgetSettingsRow() {
  return null;
}
