export function evaluateRecalls(records: unknown[]): unknown[] {
  return records;
}
export function evaluateMatches(recalls: unknown[], _products: unknown[]): unknown[] {
  return recalls;
}
