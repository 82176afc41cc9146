import { buildCandidate, buildStockIndex } from "@test/helpers/recipeFixtures";
import { getDateIn, TODAY } from "@test/helpers/stockFixtures";

import { listUsableFoodIds, type StockCandidate } from "./ingredientStock";
import type { DietaryProfile } from "../profile/profile";
import type { Finding, ProductAnalysis } from "../safety/productAnalysis";
import type { StockItem } from "../stock/stockItem";

const YESTERDAY = getDateIn(-1);

function buildAnalysis(...findings: Omit<Finding, "words">[]): ProductAnalysis {
  return {
    findings: findings.map((finding) => ({ ...finding, words: [] })),
    labels: [],
    dataGap: null,
  };
}

/** Returns the exclusion reason of `candidate`, or its expiry state if it is usable. */
function getOutcome(candidate: StockCandidate<StockItem>, profile?: Partial<DietaryProfile>) {
  const stock = buildStockIndex([candidate], profile).get(candidate.foodId);
  return stock?.excludedItems[0]?.reason ?? stock?.usableItems[0]?.state;
}

describe("dates", () => {
  it("excludes food past a use-by date that the user set", () => {
    expect(getOutcome(buildCandidate("ham", { expiryDate: YESTERDAY }))).toBe("past_use_by");
  });

  it("offers food on its use-by date", () => {
    expect(getOutcome(buildCandidate("ham", { expiryDate: TODAY }))).toBe("soon");
  });

  it.each([
    ["an estimated date", { expiryDate: YESTERDAY, isDateEstimated: true }],
    ["a best-before date", { expiryDate: YESTERDAY, dateType: "best_before" }],
    ["its use-within date", { expiryDate: getDateIn(9), useWithinDate: YESTERDAY }],
  ] as const)("offers food past %s as expired", (_description, dates) => {
    expect(getOutcome(buildCandidate("ham", dates))).toBe("expired");
  });
});

describe("safety", () => {
  it("excludes recalled food", () => {
    expect(getOutcome({ ...buildCandidate("ham"), isRecalled: true })).toBe("recalled");
  });

  it("excludes food that usually contains a profile allergen", () => {
    expect(getOutcome(buildCandidate("butter"), { allergens: ["milk"] })).toBe("profile");
  });

  it.each(["ingredient", "trace"] as const)(
    "excludes a pack with an allergen as %s",
    (evidence) => {
      const analysis = buildAnalysis({ substance: "peanuts", evidence });
      expect(getOutcome({ ...buildCandidate("rice"), analysis }, { allergens: ["peanuts"] })).toBe(
        "profile",
      );
    },
  );

  it("excludes cheese of unknown rennet for a vegetarian", () => {
    expect(getOutcome(buildCandidate("feta"), { diet: "vegetarian" })).toBe("profile");
  });

  it("offers a vegetarian cheese whose ingredients name no animal rennet", () => {
    const analysis = buildAnalysis({ substance: "milk", evidence: "ingredient" });
    expect(getOutcome({ ...buildCandidate("feta"), analysis }, { diet: "vegetarian" })).toBe(
      "fresh",
    );
  });
});

describe("matching", () => {
  it("lets a specific food serve as its generic food", () => {
    expect(listUsableFoodIds(buildStockIndex([buildCandidate("spaghetti")]))).toContain("pasta");
  });

  it("lets unspecified chicken serve as a cut", () => {
    expect(listUsableFoodIds(buildStockIndex([buildCandidate("chicken")]))).toContain(
      "chicken_thigh",
    );
  });
});
