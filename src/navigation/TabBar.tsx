import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Icon, type IconName } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import { useRecallBadgeCount } from "@hooks/useRecallBadgeCount";

import type { TabParamList } from "./routes";

const TAB_ICONS: Record<keyof TabParamList, { idle: IconName; selected: IconName }> = {
  Home: { idle: "home-variant-outline", selected: "home-variant" },
  Stock: { idle: "fridge-outline", selected: "fridge" },
  Recipes: { idle: "pot-steam-outline", selected: "pot-steam" },
  Lists: { idle: "basket-outline", selected: "basket" },
  Recalls: { idle: "shield-alert-outline", selected: "shield-alert" },
};

type TabButtonProps = {
  name: keyof TabParamList;
  isSelected: boolean;
  matchCount: number;
  onPress: () => void;
};

function TabButton({ name, isSelected, matchCount, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? "primary" : "textSecondary";

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={matchCount > 0 ? t("common.tabWithMatches", { label, count: matchCount }) : label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        collapsable={false}
        style={[styles.indicator, isSelected && { backgroundColor: colors.primaryTint }]}
      >
        <Icon name={TAB_ICONS[name][isSelected ? "selected" : "idle"]} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
      {matchCount > 0 ? (
        <View style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="caption" color="onDanger" maxFontSizeMultiplier={1}>
            {matchCount}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const recallMatchCount = useRecallBadgeCount();
  const barStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          matchCount={route.name === "Recalls" ? recallMatchCount : 0}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
  },
  indicator: { paddingHorizontal: SPACING.lg, paddingVertical: 3, borderRadius: RADII.card },
  badge: {
    position: "absolute",
    top: 6,
    left: "50%",
    marginLeft: SPACING.xs,
    minWidth: 16,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.round,
  },
});
