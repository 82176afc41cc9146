import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RADII } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

/** The whole photo, large enough to recognize a pack. Renders nothing if it cannot load. */
export function RecallPhoto({ url }: { url: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return null;
  return (
    <Image
      source={{ uri: url }}
      alt={t("recalls.detail.photo")}
      cachePolicy="memory"
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={[styles.photo, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3, borderRadius: RADII.thumbnail } });
