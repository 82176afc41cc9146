export function RecallDetailScreen() {
  return null;
}
