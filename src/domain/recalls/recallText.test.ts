import { formatLotText, formatRecallName, formatRecallText, formatRecallTitle } from "./recallText";

describe("formatRecallText", () => {
  it("starts each sentence with a capital", () => {
    expect(formatRecallText("la vis se détache. évitez l'usage.")).toBe(
      "La vis se détache. Évitez l’usage.",
    );
  });

  it("starts no sentence after an abbreviation", () => {
    expect(formatRecallText("présence de e. coli")).toBe("Présence de e. coli");
  });

  it("does not read the start of an accented word as a unit", () => {
    expect(formatRecallText("6 grès de 1l")).toBe("6 grès de 1\u00a0L");
  });

  it("turns the provider's separators into lines", () => {
    expect(formatRecallText("• brie¤¤•\tcomté|tomme")).toBe("Brie\nComté\nTomme");
  });
});

describe("formatRecallTitle", () => {
  it("restores acronyms and separates units", () => {
    expect(formatRecallTitle({ title: "tomme  aop 250gr,", brand: null, category: "food" })).toBe(
      "Tomme AOP 250\u00a0g",
    );
  });

  it("capitalizes vehicle models", () => {
    const recall = { title: "citadine iii, k9 voiture particulière", brand: null };
    expect(formatRecallTitle({ ...recall, category: "automotive" })).toBe(
      "Citadine III, K9 voiture particulière",
    );
  });

  it("capitalizes the brand inside the title", () => {
    expect(
      formatRecallTitle({ title: "brie val fleuri", brand: "val fleuri", category: "food" }),
    ).toBe("Brie Val Fleuri");
  });
});

describe("formatRecallName", () => {
  it.each([
    ["ferme des prés", "Ferme des Prés"],
    ["l'étable d'éloi", "L’Étable d’Éloi"],
    ["gaec du vallon¤kts", "GAEC du Vallon, KTS"],
  ])("formats %p", (name, expectedName) => expect(formatRecallName(name)).toBe(expectedName));
});

describe("formatLotText", () => {
  it("puts lot numbers in capitals", () => {
    expect(formatLotText("lots 24a17 et b09")).toBe("Lots 24A17 et B09");
  });
});
