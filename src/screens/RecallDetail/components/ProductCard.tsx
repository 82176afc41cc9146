import { useTranslation } from "react-i18next";

import { Column } from "@components/layout/Flex";
import { findRecallPhotoUrl } from "@components/recalls/RecallThumbnail";
import { Text } from "@components/typography/Text";
import { listPrintedCodes, type Recall, type RecallNotice } from "@domain/recalls/recall";
import { formatRecallName, formatRecallText, formatRecallTitle } from "@domain/recalls/recallText";
import { useFormatters } from "@hooks/useFormatters";
import { capitalizeText } from "@i18n/formatters";
import { formatRecallDate } from "@i18n/recallTexts";

import { DetailCard } from "./DetailCard";
import { RecallPhoto } from "./RecallPhoto";

export function ProductCard({ recall }: { recall: Recall }) {
  const { t } = useTranslation();
  const { notice } = recall;
  const salePeriod = useSalePeriod(notice);
  const photoUrl = findRecallPhotoUrl(recall);
  const codes = listPrintedCodes(recall);
  const formatText = (text: string | null) => text && formatRecallText(text);
  const repeatsTitle =
    formatRecallTitle({ ...recall, title: notice.description ?? "" }) === formatRecallTitle(recall);
  const fields = [
    [t("recalls.detail.description"), repeatsTitle ? null : formatText(notice.description)],
    [t("recalls.detail.barcodes", { count: codes.length }), codes.join(", ")],
    [t("recalls.detail.packaging"), formatText(notice.packaging)],
    [
      t("recalls.detail.distributors"),
      notice.distributors && formatRecallName(notice.distributors),
    ],
    [t("recalls.detail.saleArea"), formatText(notice.saleArea?.replaceAll("|", ", ") ?? null)],
    [t("recalls.detail.salePeriod"), salePeriod],
    [t("recalls.detail.compensation"), formatText(notice.compensation)],
    [t("recalls.detail.contact"), notice.contact],
    [t("recalls.detail.additionalInformation"), formatText(notice.additionalInformation)],
    [t("common.fields.category"), t(`recalls.categories.${recall.category}`)],
    [t("recalls.detail.reference"), recall.id.toUpperCase()],
  ];
  return (
    <DetailCard title={t("recalls.detail.about")} hasFrenchText>
      {photoUrl ? <RecallPhoto url={photoUrl} /> : null}
      {fields.map(([label, value]) =>
        value ? (
          <Column key={label} gap="xxs">
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text selectable variant="secondary">
              {value}
            </Text>
          </Column>
        ) : null,
      )}
    </DetailCard>
  );
}

function useSalePeriod({ saleStartDate, saleEndDate }: RecallNotice): string | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const start = saleStartDate && formatRecallDate(formatters, saleStartDate);
  const end = saleEndDate && formatRecallDate(formatters, saleEndDate);
  if (start && end) return capitalizeText(t("recalls.lot.range", { start, end }));
  if (start) return t("recalls.detail.since", { date: start });
  return end && t("recalls.detail.until", { date: end });
}
