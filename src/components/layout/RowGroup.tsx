import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

type GroupedRowProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One row's slice of a card, for virtualized lists, whose rows have no common parent. */
export function GroupedRow({ children, isFirst, isLast }: GroupedRowProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter((child) => isValidElement(child));
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: "hidden" },
  divided: { borderTopWidth: 1 },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
