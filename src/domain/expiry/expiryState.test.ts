import { getDueDate, getExpiryState } from "./expiryState";

describe("getExpiryState", () => {
  it.each([
    ["2027-01-10", "expired"],
    ["2027-01-11", "soon"],
    ["2027-01-14", "soon"],
    ["2027-01-15", "fresh"],
    [null, "fresh"],
  ])("reads %s as %s on 2027-01-11 with 3 warning days", (expiryDate, expectedState) => {
    expect(getExpiryState({ expiryDate, useWithinDate: null }, "2027-01-11", 3)).toBe(
      expectedState,
    );
  });

  it.each([
    ["Los Angeles", "2027-03-13", "2027-03-16"],
    ["Paris", "2027-10-30", "2027-11-02"],
    ["Auckland", "2027-04-03", "2027-04-06"],
  ])("counts whole days across the %s clock change", (_city, today, expiryDate) => {
    const item = { expiryDate, useWithinDate: null };

    expect([getExpiryState(item, today, 2), getExpiryState(item, today, 3)]).toEqual([
      "fresh",
      "soon",
    ]);
  });
});

describe("getDueDate", () => {
  it.each([
    ["2027-02-01", "2027-01-14", "2027-01-14"],
    ["2027-01-12", "2027-01-14", "2027-01-12"],
    [null, "2027-01-14", "2027-01-14"],
    [null, null, null],
  ])("takes the earlier of %s and %s", (expiryDate, useWithinDate, expectedDate) => {
    expect(getDueDate({ expiryDate, useWithinDate })).toBe(expectedDate);
  });
});
