import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Column, Row } from "../layout/Flex";
import { RowGroup } from "../layout/RowGroup";

const PULSE_DURATION_MS = 800;

/** A screen's whole body while it loads: pulses its `SkeletonBlock`s and reads as "Loading". */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonBlockProps = { height: number; width?: DimensionValue; radius?: number };

export function SkeletonBlock({ height, width, radius = RADII.thumbnail }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.muted }} />;
}

/** The loading state of a list of rows. */
export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      <SkeletonBlock height={16} width={96} />
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock height={44} width={44} />
            <Column isFlexible gap="sm">
              <SkeletonBlock height={14} width={index % 2 === 0 ? "70%" : "50%"} />
              <SkeletonBlock height={12} width="30%" />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.md, padding: SPACING.lg, overflow: "hidden" },
  row: { paddingHorizontal: 14, paddingVertical: 10 },
});
