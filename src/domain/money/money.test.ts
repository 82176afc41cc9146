import fc from "fast-check";

import { UNITS } from "@data/vocabulary";

import { calculatePricePerMeasure, calculateTotalCents, MAX_PRICE_CENTS } from "./money";

describe("calculateTotalCents", () => {
  it("prices grams per kilogram", () => {
    expect(calculateTotalCents([{ quantity: "250", unit: "g", unitPriceCents: 1200 }])).toBe(300);
  });

  it("rounds half a cent up", () => {
    expect(calculateTotalCents([{ quantity: "0.5", unit: "kg", unitPriceCents: 201 }])).toBe(101);
  });

  it("rounds once on the sum, not on each line", () => {
    const line = { quantity: "0.5", unit: "kg", unitPriceCents: 101 } as const;
    expect(calculateTotalCents([line, line])).toBe(101);
  });

  it("agrees with integer arithmetic", () => {
    const lineArbitrary = fc.record({
      // Multiples of 0.5 make totals that end in exactly half a cent common.
      thousandths: fc.oneof(
        fc.integer({ min: 1, max: 9_999_000 }),
        fc.integer({ min: 1, max: 20 }).map((halfCount) => halfCount * 500),
      ),
      unit: fc.constantFrom(...UNITS),
      unitPriceCents: fc.integer({ min: 1, max: MAX_PRICE_CENTS }),
    });
    const property = fc.property(fc.array(lineArbitrary, { maxLength: 60 }), (lines) => {
      let microcents = 0n;
      for (const { thousandths, unit, unitPriceCents } of lines) {
        const scale = unit === "g" || unit === "ml" ? 1n : 1000n;
        microcents += BigInt(thousandths) * scale * BigInt(unitPriceCents);
      }
      const expectedCents = Number((microcents + 500_000n) / 1_000_000n);

      const amounts = lines.map((line) => ({
        ...line,
        quantity: (line.thousandths / 1000).toFixed(3),
      }));
      expect(calculateTotalCents(amounts)).toBe(expectedCents);
    });
    fc.assert(property, { seed: 642, numRuns: 2000 });
  });
});

describe("calculatePricePerMeasure", () => {
  const packPrice = { priceCents: 89, priceUnit: "pcs" } as const;

  it("gives 4.45 per kg for 0.89 per 200 g", () => {
    expect(calculatePricePerMeasure(packPrice, { amount: 200, unit: "g" })).toEqual({
      priceCents: 445,
      priceUnit: "kg",
    });
  });

  it("gives a price per litre for a volume", () => {
    expect(calculatePricePerMeasure(packPrice, { amount: 2000, unit: "ml" })).toEqual({
      priceCents: 45,
      priceUnit: "l",
    });
  });

  it("gives none for a price that is already per kg", () => {
    const price = { priceCents: 89, priceUnit: "kg" } as const;
    expect(calculatePricePerMeasure(price, { amount: 200, unit: "g" })).toBeNull();
  });

  it("gives none for a pack size of zero", () => {
    expect(calculatePricePerMeasure(packPrice, { amount: 0, unit: "g" })).toBeNull();
  });
});
