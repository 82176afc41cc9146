import { useTranslation } from "react-i18next";

import { Column, Row } from "@components/layout/Flex";
import { RecallThumbnail } from "@components/recalls/RecallThumbnail";
import { Text } from "@components/typography/Text";
import type { TextVariant } from "@constants/theme";
import { getPublicationDate, type RecallSummary } from "@domain/recalls/recall";
import { formatRecallName, formatRecallTitle } from "@domain/recalls/recallText";
import { useFormatters } from "@hooks/useFormatters";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { formatRecallDate } from "@i18n/recallTexts";

/** A longer title is a sentence or a list, and is set smaller. */
const MAX_HEADLINE_LENGTH = 48;

function selectTitleVariant(title: string, isCompact: boolean): TextVariant {
  if (title.length > 2 * MAX_HEADLINE_LENGTH) return "bodyStrong";
  return title.length > MAX_HEADLINE_LENGTH || isCompact ? "large" : "heading";
}

export function RecallHeading({ recall }: { recall: RecallSummary }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const title = formatRecallTitle(recall);
  const isLong = title.length > MAX_HEADLINE_LENGTH;
  const date = formatRecallDate(formatters, getPublicationDate(recall));
  return (
    <Row gap={isCompact ? "md" : "lg"} align={isLong ? "flex-start" : "center"}>
      <RecallThumbnail recall={recall} size={isCompact || isLong ? 56 : 88} background="card" />
      <Column isFlexible gap="xxs">
        <Text
          role="heading"
          variant={selectTitleVariant(title, isCompact)}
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
