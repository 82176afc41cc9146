import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { LotSummary } from "@components/recalls/LotSummary";
import { hasLotDetails, type Recall } from "@domain/recalls/recall";

import { DetailCard } from "./DetailCard";
import { OfficialLinkButton } from "./OfficialLinkButton";

const COLLAPSED_LOT_COUNT = 5;

export function LotsCard({ recall: { lots, notice } }: { recall: Recall }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const describedLots = lots.filter(hasLotDetails);
  if (describedLots.length === 0 && notice.productListUrl === null) return null;

  const shownLots = isExpanded ? describedLots : describedLots.slice(0, COLLAPSED_LOT_COUNT);
  const hasSeveralCodes = new Set(lots.map(({ code }) => code)).size > 1;
  const hasSentence = lots.some(({ lotText }) => lotText?.includes(" "));
  return (
    <DetailCard title={t("recalls.detail.lots")} hasFrenchText={hasSentence}>
      {shownLots.map((lot, index) => (
        <LotSummary key={index} lot={lot} showsCode={hasSeveralCodes} />
      ))}
      {shownLots.length < describedLots.length ? (
        <Button
          size="small"
          variant="neutral"
          label={t("recalls.detail.showAllLots", { count: describedLots.length })}
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
      {notice.productListUrl ? (
        <OfficialLinkButton
          size="small"
          url={notice.productListUrl}
          label={t("recalls.detail.productList")}
        />
      ) : null}
    </DetailCard>
  );
}
