export function RecallsScreen() {
  return null;
}
