import { useTranslation } from "react-i18next";

import { Column, Row } from "@components/layout/Flex";
import { RecallThumbnail } from "@components/recalls/RecallThumbnail";
import { Text } from "@components/typography/Text";
import { getPublicationDate, type RecallSummary } from "@domain/recalls/recall";
import { formatRecallName, formatRecallTitle } from "@domain/recalls/recallText";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { formatRecallDate } from "@i18n/recallTexts";

/** A longer title is a sentence or a list, and is set smaller. */
const MAX_HEADLINE_LENGTH = 48;

export function RecallHeading({ recall }: { recall: RecallSummary }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const title = formatRecallTitle(recall);
  const isLong = title.length > MAX_HEADLINE_LENGTH;
  const date = formatRecallDate(formatters, getPublicationDate(recall));
  return (
    <Row gap={isCompact ? "md" : "lg"} align={isLong ? "flex-start" : "center"}>
      <RecallThumbnail recall={recall} size={isCompact ? 56 : 88} background="card" />
      <Column isFlexible gap="xxs">
        <Text
          role="heading"
          variant={isLong || isCompact ? "large" : "heading"}
          accessibilityLanguage="fr"
        >
          {title}
        </Text>
        {recall.brand ? (
          <Text variant="secondaryStrong">{formatRecallName(recall.brand)}</Text>
        ) : null}
        <Text variant="secondary" color="textSecondary">
          {t(recall.version > 1 ? "recalls.detail.updated" : "recalls.detail.published", { date })}
        </Text>
      </Column>
    </Row>
  );
}
