import fc from "fast-check";

import {
  computeCheckDigit,
  hasValidCheckDigit,
  isInStoreBarcode,
  normalizeBarcode,
} from "./barcode";

describe("normalizeBarcode", () => {
  it.each([
    ["UPC-A", "042563008123", "0042563008123"],
    ["EAN-13 with a leading zero", "0042563008123", "0042563008123"],
    ["GTIN-14 with a leading zero", "03999000000013", "3999000000013"],
    ["GTIN-14 with an indicator digit", "13999000000010", "13999000000010"],
    ["EAN-8", "39990014", "39990014"],
    ["EAN-8 padded to 13 digits", "0000039990014", "39990014"],
    ["code with separators", "3 999000-000013", "3999000000013"],
  ])("returns the provider's form of a %s", (_kind, code, expectedBarcode) => {
    expect(normalizeBarcode(code)).toBe(expectedBarcode);
  });

  it("expands a UPC-E, as a recall can list it", () => {
    expect(normalizeBarcode("07838604")).toBe("0078000003864");
  });

  it("is idempotent", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{4,14}$/), (code) => {
        expect(normalizeBarcode(normalizeBarcode(code))).toBe(normalizeBarcode(code));
      }),
      { seed: 1 },
    );
  });
});

describe("check digit", () => {
  it("is computed with GS1's weights", () => {
    expect(computeCheckDigit("04256300812")).toBe("3");
  });

  it("is valid for exactly one last digit", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{7,13}$/), (payload) => {
        const validDigits = [..."0123456789"].filter((digit) =>
          hasValidCheckDigit(payload + digit),
        );
        expect(validDigits).toHaveLength(1);
      }),
      { seed: 1 },
    );
  });
});

describe("isInStoreBarcode", () => {
  it.each(["0212345003507", "2123456003504"])("recognizes %s", (barcode) => {
    expect(isInStoreBarcode(barcode)).toBe(true);
  });

  it("excludes an EAN-8 that starts with 2, which is a chain's own brand", () => {
    expect(isInStoreBarcode("20999995")).toBe(false);
  });
});
