/** Built-ins that Node has and Hermes lacks. Deleting them makes a use fail as on a phone. */
const MISSING_BUILT_INS: [owner: object, names: string[]][] = [
  [Array, ["fromAsync"]],
  [Array.prototype, ["toSorted"]],
  [Object, ["groupBy"]],
  [Map, ["groupBy"]],
  [
    Intl,
    ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  ],
  [Intl.NumberFormat.prototype, ["formatToParts"]],
];

for (const [owner, names] of MISSING_BUILT_INS) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}
