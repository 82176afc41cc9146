import { useTranslation } from "react-i18next";
import { ActivityIndicator, useColorScheme } from "react-native";

import { Column } from "@components/layout/Flex";
import { THEMES } from "@constants/theme";

/** Shown while the database opens or is erased. At launch the splash screen covers it. */
export function OpeningScreen() {
  const { t } = useTranslation();
  const { colors } = THEMES[useColorScheme() === "dark" ? "dark" : "light"];
  return (
    <Column isFlexible justify="center" style={{ backgroundColor: colors.background }}>
      <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.primary} />
    </Column>
  );
}
