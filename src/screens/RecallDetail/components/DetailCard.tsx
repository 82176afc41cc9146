import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@components/layout/Card";
import { Row } from "@components/layout/Flex";
import { Icon } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import { useProfile } from "@contexts/ProfileContext";
import { formatRecallText } from "@domain/recalls/recallText";

type DetailCardProps = {
  title: string;
  /** Marks the provider's free text as French, unless the interface is too. */
  hasFrenchText?: boolean;
  children: ReactNode;
};

export function DetailCard({ title, hasFrenchText, children }: DetailCardProps) {
  const { t } = useTranslation();
  const { language } = useProfile();
  return (
    <Card gap="md">
      <Row isWrapping justify="space-between" gap="xs">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {hasFrenchText && language !== "fr" ? (
          <Row gap="xs">
            <Icon name="translate" size={14} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t("recalls.detail.inFrench")}
            </Text>
          </Row>
        ) : null}
      </Row>
      {children}
    </Card>
  );
}

export function FrenchText({ text }: { text: string }) {
  return (
    <Text selectable variant="secondary" accessibilityLanguage="fr">
      {formatRecallText(text)}
    </Text>
  );
}
