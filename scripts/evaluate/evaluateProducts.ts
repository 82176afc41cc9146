export function evaluateProducts(records: unknown[]): unknown[] {
  return records;
}
