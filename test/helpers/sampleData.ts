/** The development samples that tests in src/ use, so that src/ never names a path in dev/. */
export {
  generateBarcode,
  SAMPLE_BARCODES,
  SAMPLE_RECORDS,
  UNKNOWN_BARCODE,
} from "../../dev/providers/sampleProducts";
export { seedKitchen } from "../../dev/seed/seedKitchen";
export { seedProducts } from "../../dev/seed/seedProducts";
export type { RequestOutcome } from "../../dev/standIns/httpStandIn";
