export function SettingsNavigator() {
  return null;
}
