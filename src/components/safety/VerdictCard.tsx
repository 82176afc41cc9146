import { StyleSheet } from "react-native";

import { RADII, SPACING, TONES } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import type { SafetyVerdict } from "@domain/safety/verdict";

import { STATUS_STYLES } from "./statusStyles";
import { useVerdictAnnouncement } from "./useVerdictAnnouncement";
import { useVerdictStatements } from "./useVerdictStatements";
import { Column, Row } from "../layout/Flex";
import { Icon } from "../media/Icon";
import { Text } from "../typography/Text";

export function VerdictCard({ verdict }: { verdict: SafetyVerdict }) {
  const { colors } = useTheme();
  const statements = useVerdictStatements(verdict);
  const isConflict = verdict.status === "conflict";
  const { tone, icon } = STATUS_STYLES[verdict.status];
  const { foreground, background } = TONES[isConflict ? "dangerSolid" : tone];

  const lines = statements.flatMap(({ title, details }) => [title, ...details]);
  useVerdictAnnouncement(lines.map((line) => line.replace(/\.?$/, ".")).join(" "), isConflict);

  return (
    <Row
      accessible
      role="alert"
      gap="md"
      align="flex-start"
      style={[styles.card, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={28} color={foreground} />
      <Column isFlexible gap="md">
        {statements.map(({ title, details }, index) => (
          <Column key={title} gap="xxs">
            <Text
              variant={index === 0 ? "section" : "bodyStrong"}
              color={tone === "neutral" ? "text" : foreground}
            >
              {title}
            </Text>
            {details.map((detail) => (
              <Text key={detail} variant="secondary" color={isConflict ? foreground : "text"}>
                {detail}
              </Text>
            ))}
          </Column>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.lg, borderRadius: RADII.card } });
