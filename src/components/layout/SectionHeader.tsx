import { StyleSheet } from "react-native";

import { MIN_TARGET_SIZE, SPACING } from "@constants/theme";

import { Row } from "./Flex";
import { Touchable } from "../buttons/Touchable";
import { Text } from "../typography/Text";

type SectionHeaderProps = { title: string; action?: { label: string; onPress: () => void } };

/** A bold heading with an optional link, as in "Use first … See all". */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" gap="sm">
      <Text role="heading" variant="section">
        {title}
      </Text>
      {action ? (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="secondaryStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </Row>
  );
}

/** A quiet label above a group of rows, as in "Expired". It brings its own vertical spacing. */
export function GroupLabel({ title }: { title: string }) {
  return (
    <Text role="heading" variant="secondaryStrong" color="textSecondary" style={styles.groupLabel}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.sm,
    paddingLeft: SPACING.sm,
    justifyContent: "center",
  },
  groupLabel: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
