import { TONES } from "@constants/theme";
import type { SafetyVerdict } from "@domain/safety/verdict";

import { STATUS_STYLES } from "./statusStyles";
import { useVerdictAnnouncement } from "./useVerdictAnnouncement";
import { useVerdictStatements } from "./useVerdictStatements";
import { Card } from "../layout/Card";
import { Column, Row } from "../layout/Flex";
import { Icon } from "../media/Icon";
import { Text } from "../typography/Text";

export function VerdictCard({ verdict }: { verdict: SafetyVerdict }) {
  const statements = useVerdictStatements(verdict);
  const isConflict = verdict.status === "conflict";
  const { tone, icon } = STATUS_STYLES[verdict.status];
  const { foreground, background } = TONES[isConflict ? "dangerSolid" : tone];

  const lines = statements.flatMap(({ title, details }) => [title, ...details]);
  useVerdictAnnouncement(lines.map((line) => line.replace(/\.?$/, ".")).join(" "), isConflict);

  return (
    <Card background={background}>
      <Row accessible gap="md" align="flex-start">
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
    </Card>
  );
}
