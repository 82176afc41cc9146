import { THEMES, type Theme } from "@constants/theme";

/** Dark enough for white text to keep a 4.5:1 contrast over a white pack. */
const CONTROL_FILL = "rgba(0, 0, 0, 0.62)";

/** Recolours the kit's controls for use over the camera, whatever the app's theme. */
export const CAMERA_THEME: Theme = {
  scheme: "light",
  colors: {
    ...THEMES.light.colors,
    background: THEMES.dark.colors.background,
    muted: CONTROL_FILL,
    textSecondary: "#FFFFFF",
    primary: "#FFFFFF",
    primaryTint: CONTROL_FILL,
  },
};
