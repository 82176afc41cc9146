import { getFormatters } from "./formatters";

const TODAY = "2027-01-11";

it.each([
  ["en", "2027-01-12", "Tomorrow"],
  ["en", "2027-01-09", "2 days ago"],
  ["en", "2027-03-03", "3 Mar"],
  ["en", "2028-03-03", "3 Mar 2028"],
  ["fr", "2027-01-13", "Dans 2 jours"],
  ["es", "2027-01-11", "Hoy"],
])("in %s names %s as %s", (language, date, expectedText) => {
  expect(getFormatters(language, "EUR").formatRelativeDay(date, TODAY)).toBe(expectedText);
});

it.each([
  ["en", "€6.42"],
  ["fr", "6,42\u00a0€"],
])("formats money in %s", (language, expectedText) => {
  expect(getFormatters(language, "EUR").formatMoney(642)).toBe(expectedText);
});

it("joins a list with the language's conjunction", () => {
  expect(getFormatters("fr", "EUR").formatList(["œufs", "lait", "sel"])).toBe("œufs, lait et sel");
});
