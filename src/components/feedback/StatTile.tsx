import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { Touchable } from "../buttons/Touchable";
import { Row } from "../layout/Flex";
import { Icon, type IconName } from "../media/Icon";
import { Text } from "../typography/Text";

type StatTileProps = { value: string; label: string; icon: IconName; onPress: () => void };

/** A large figure that opens its screen. Tiles share a wrapping `Row` equally. */
export function StatTile({ value, label, icon, onPress }: StatTileProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${value} ${label}`}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor: colors.card }]}
    >
      <Row justify="space-between" gap="xs">
        <Text variant="title" isTabular>
          {value}
        </Text>
        <Icon name={icon} color="primary" />
      </Row>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 140, padding: SPACING.lg, borderRadius: RADII.card },
});
