const LIGHT_COLORS = {
  background: "#FAF6EE",
  card: "#FFFFFF",
  muted: "#F0EADD",
  border: "#E7E0D1",
  /** Outline of an unselected control; 3:1 against `card`. */
  outline: "#7C837C",
  text: "#1A1F1B",
  textSecondary: "#5F665F",
  primary: "#1B6B47",
  onPrimary: "#FFFFFF",
  primaryTint: "#E0F0E5",
  warning: "#7A4E00",
  warningTint: "#FDEFCB",
  danger: "#B3261E",
  onDanger: "#FFFFFF",
  dangerTint: "#FCE4E0",
  accent: "#A9501F",
  accentTint: "#FBE7D8",
  favourite: "#B87A00",
  inverse: "#252E28",
  onInverse: "#F3F1EA",
  primaryOnInverse: "#7FDDB0",
  scrim: "rgba(16, 21, 18, 0.5)",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  background: "#101512",
  card: "#1A211C",
  muted: "#252E28",
  border: "#2C362F",
  outline: "#7F8B82",
  text: "#F3F1EA",
  textSecondary: "#A3AEA6",
  primary: "#5BCB95",
  onPrimary: "#08140E",
  primaryTint: "#173626",
  warning: "#F5CB72",
  warningTint: "#3A2E10",
  danger: "#FF9A90",
  onDanger: "#2B0B08",
  dangerTint: "#44201C",
  accent: "#F0A878",
  accentTint: "#3B2618",
  favourite: "#F5CB72",
  inverse: "#F3F1EA",
  onInverse: "#1A1F1B",
  primaryOnInverse: "#1B6B47",
  scrim: "rgba(0, 0, 0, 0.68)",
};

export type Theme = { scheme: "light" | "dark"; colors: ThemeColors };

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: { scheme: "light", colors: LIGHT_COLORS },
  dark: { scheme: "dark", colors: DARK_COLORS },
};

/** Text colour and fill of each status. Colour never carries a status without words. */
export const TONES = {
  neutral: { foreground: "textSecondary", background: "muted" },
  primary: { foreground: "primary", background: "primaryTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  accent: { foreground: "accent", background: "accentTint" },
  primarySolid: { foreground: "onPrimary", background: "primary" },
  dangerSolid: { foreground: "onDanger", background: "danger" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { thumbnail: 12, card: 16, sheet: 24, round: 999 } as const;

export const MIN_TARGET_SIZE = 44;

export const FLOATING_SHADOW = "0 4px 12px rgba(16, 21, 18, 0.22)";

export const FONT_FAMILIES = {
  regular: "Figtree_400Regular",
  medium: "Figtree_500Medium",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
} as const;

export const TEXT_STYLES = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 23, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 19, lineHeight: 24 },
  large: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TEXT_STYLES;
