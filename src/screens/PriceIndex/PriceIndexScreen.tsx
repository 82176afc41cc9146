export function PriceIndexScreen() {
  return null;
}
