it("runs in the time zone that TZ names", () => {
  const { timeZone } = new Intl.DateTimeFormat("en", {
    timeZone: process.env.TZ,
  }).resolvedOptions();

  expect(new Intl.DateTimeFormat("en").resolvedOptions().timeZone).toBe(timeZone);
});

it("lacks the built-ins that Hermes lacks", () => {
  expect([Array.prototype.toSorted, Intl.ListFormat]).toEqual([undefined, undefined]);
});
