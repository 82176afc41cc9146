import type { ReactNode } from "react";

import { TONES, type Tone } from "@constants/theme";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { Card } from "../layout/Card";
import { Column, Row } from "../layout/Flex";
import { Icon, type IconName } from "../media/Icon";
import { Text } from "../typography/Text";

type NoticeProps = {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  /** Further lines or buttons. A notice with `onPress` must hold no other control. */
  children?: ReactNode;
  onPress?: () => void;
};

/** A tinted card that states a status, as in "A product you have is recalled". */
export function Notice({ tone, icon, title, message, children, onPress }: NoticeProps) {
  const { foreground, background } = TONES[tone];
  const isSolid = tone === "dangerSolid" || tone === "primarySolid";
  const isCompact = useIsCompactLayout();
  const messageText = message ? (
    <Text variant="secondary" color={isSolid ? foreground : "text"}>
      {message}
    </Text>
  ) : null;

  return (
    <Card background={background} gap={isCompact ? "sm" : "md"} onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} size={26} color={foreground} />
        <Column isFlexible>
          <Text variant="bodyStrong" color={tone === "neutral" ? "text" : foreground}>
            {title}
          </Text>
          {isCompact ? null : messageText}
        </Column>
        {onPress ? <Icon name="chevron-right" color={foreground} /> : null}
      </Row>
      {isCompact ? messageText : null}
      {children}
    </Card>
  );
}
