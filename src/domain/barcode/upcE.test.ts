import { compressToUpcE, expandUpcE, listProviderCodes } from "./upcE";

const UPC_E_PAIRS = [
  ["07838604", "0078000003864"],
  ["01234531", "0012300000451"],
  ["01234543", "0012340000053"],
  ["01234565", "0012345000065"],
];

describe("UPC-E", () => {
  it.each(UPC_E_PAIRS)("expands %s to %s", (upcE, barcode) => {
    expect(expandUpcE(upcE)).toBe(barcode);
  });

  it.each(UPC_E_PAIRS)("recovers %s from %s", (upcE, barcode) => {
    expect(compressToUpcE(barcode)).toBe(upcE);
  });

  it("does not expand eight digits outside number systems 0 and 1", () => {
    expect(expandUpcE("39990014")).toBeNull();
  });
});

describe("listProviderCodes", () => {
  it("lists the 8 digits of a UPC-E before its expansion", () => {
    expect(listProviderCodes("0078000003864")).toEqual(["07838604", "0078000003864"]);
  });

  it("lists any other barcode alone", () => {
    expect(listProviderCodes("0042563008123")).toEqual(["0042563008123"]);
  });
});
