import { StyleSheet, View } from "react-native";

import { RADII, TONES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { ListRow } from "./ListRow";
import { Icon, type IconName } from "../media/Icon";

type IconRowProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
};

/** A row of a menu or a settings page. */
export function IconRow({ icon, isDestructive, ...rowProps }: IconRowProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[isDestructive ? "danger" : "primary"];
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? "danger" : "text"}
      leading={
        <View style={[styles.tile, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={22} color={foreground} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ tile: { padding: 7, borderRadius: RADII.thumbnail } });
