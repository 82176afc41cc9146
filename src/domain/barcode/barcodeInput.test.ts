import { parseScannedBarcode, parseTypedBarcode } from "./barcodeInput";

describe("parseScannedBarcode", () => {
  it("normalizes the 12 digits that iOS reports for a UPC-A", () => {
    expect(parseScannedBarcode("042563008123", "ean13")).toBe("0042563008123");
  });

  it("expands a UPC-E", () => {
    expect(parseScannedBarcode("07838604", "upc_e")).toBe("0078000003864");
  });

  it("accepts a UPC-E that the scanner has already expanded", () => {
    expect(parseScannedBarcode("078000003864", "upc_e")).toBe("0078000003864");
  });

  it("does not expand an EAN-8 that is no valid UPC-E", () => {
    expect(parseScannedBarcode("01234510", "ean8")).toBe("01234510");
  });

  it.each([undefined, "", "https://example.org"])("ignores the data %p", (data) => {
    expect(parseScannedBarcode(data, "ean13")).toBeNull();
  });
});

describe("parseTypedBarcode", () => {
  it("accepts spaces and dashes", () => {
    expect(parseTypedBarcode(" 0 42563-00812–3 ")).toEqual({
      status: "valid",
      barcode: "0042563008123",
    });
  });

  it("reads a UPC-E as its UPC-A", () => {
    expect(parseTypedBarcode("07838604")).toEqual({ status: "valid", barcode: "0078000003864" });
  });

  it.each(["ean8", "upc_e"])(
    "gives digits valid in both formats the key of a %s scan",
    (format) => {
      expect(parseTypedBarcode("01234565")).toEqual({
        status: "valid",
        barcode: parseScannedBarcode("01234565", format),
      });
    },
  );

  it("keeps an EAN-8 as it is", () => {
    expect(parseTypedBarcode("96385074")).toEqual({ status: "valid", barcode: "96385074" });
  });

  it("returns the barcode with a wrong check digit, so that it can still be searched", () => {
    expect(parseTypedBarcode("042563008124")).toEqual({
      status: "wrong_check_digit",
      barcode: "0042563008124",
    });
  });

  it("reports blank text as empty", () => {
    expect(parseTypedBarcode("  ")).toEqual({ status: "empty" });
  });

  it.each(["1234567", "123456789012345", "04256300812a"])("reports %s as malformed", (text) => {
    expect(parseTypedBarcode(text)).toEqual({ status: "malformed" });
  });
});
