import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADII, TONES, type Tone } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Illustration, type IllustrationSource } from "./Illustration";

/** Offsets are fractions of the circle's diameter. */
const SATELLITE_POSITIONS = [
  { left: -0.05, top: 0.12, rotate: "-18deg" },
  { left: 0.75, top: 0.03, rotate: "14deg" },
  { left: 0, top: 0.7, rotate: "-10deg" },
  { left: 0.79, top: 0.65, rotate: "6deg" },
];

export type HeroIllustrationProps = {
  illustration: IllustrationSource;
  /** Up to four small tiles around the circle. */
  satellites?: IllustrationSource[];
  tone?: Tone;
};

export function HeroIllustration({
  illustration,
  satellites = [],
  tone = "primary",
}: HeroIllustrationProps) {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const maxDiameter = satellites.length > 0 ? 216 : 144;
  const diameter = Math.round(Math.min(maxDiameter, (height * 0.24) / fontScale));
  const tileSize = diameter * 0.26;
  const circleColor = colors[TONES[tone].background];

  return (
    <View
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: circleColor }]}
    >
      <Illustration source={illustration} size={diameter * 0.54} />
      {SATELLITE_POSITIONS.map(({ left, top, rotate }, index) => {
        const satellite = satellites[index];
        const tileStyle = {
          left: left * diameter,
          top: top * diameter,
          padding: tileSize * 0.18,
          borderRadius: tileSize * 0.28,
          backgroundColor: colors.card,
          transform: [{ rotate }],
        };
        return satellite ? (
          <View key={rotate} style={[styles.tile, tileStyle]}>
            <Illustration source={satellite} size={tileSize * 0.64} />
          </View>
        ) : null;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
  },
  tile: { position: "absolute", boxShadow: "0 2px 8px rgba(16, 21, 18, 0.1)" },
});
