export function OverdueReviewScreen() {
  return null;
}
