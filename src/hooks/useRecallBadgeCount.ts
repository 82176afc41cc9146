export function useRecallBadgeCount(): number {
  return 0;
}
