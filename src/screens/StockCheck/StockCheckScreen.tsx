export function StockCheckScreen() {
  return null;
}
