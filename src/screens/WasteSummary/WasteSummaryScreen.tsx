export function WasteSummaryScreen() {
  return null;
}
