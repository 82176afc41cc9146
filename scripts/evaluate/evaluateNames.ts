export function evaluateNames(records: unknown[]): unknown[] {
  return records;
}
