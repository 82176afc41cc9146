import { THEMES, TONES } from "./theme";

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...["text", "textSecondary", "primary", "danger"].flatMap((foreground) =>
    ["background", "card"].map((background) => ({ foreground, background })),
  ),
  { foreground: "onInverse", background: "inverse" },
  { foreground: "primaryOnInverse", background: "inverse" },
];

describe.each(Object.values(THEMES))("$scheme theme", ({ colors }) => {
  it.each(TEXT_PAIRS)("$foreground on $background has 4.5:1 contrast", (pair) => {
    const ratio = getContrastRatio(colors[pair.foreground], colors[pair.background]);
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
