import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";
import { Card } from "@components/layout/Card";
import { ScrollContent } from "@components/layout/ScrollContent";
import { MatchPanel } from "@components/recalls/MatchPanel";
import { SourceCredit } from "@components/recalls/SourceCredit";
import { useProfile } from "@contexts/ProfileContext";
import { listAvoidedAllergens, type StoredRecall } from "@domain/recalls/recall";
import { useStockMatchesQuery } from "@hooks/recallMatches";
import { useMarkRecallSeenMutation } from "@hooks/recalls";

import { DetailCard, FrenchText } from "./components/DetailCard";
import { GuidanceCard } from "./components/GuidanceCard";
import { LotsCard } from "./components/LotsCard";
import { ProductCard } from "./components/ProductCard";
import { RecallHeading } from "./components/RecallHeading";
import { RiskCard } from "./components/RiskCard";

export function RecallDetailContent({ recall }: { recall: StoredRecall }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { mutate: markSeen } = useMarkRecallSeenMutation();
  const { data: matches = [] } = useStockMatchesQuery((allMatches) =>
    allMatches.filter((match) => match.recall.id === recall.id),
  );
  const allergenNames = listAvoidedAllergens(recall, profile).map((id) =>
    t(`safety.allergens.${id}`),
  );

  useEffect(() => {
    if (!recall.isSeen) markSeen(recall.id);
  }, [markSeen, recall.id, recall.isSeen]);

  return (
    <ScrollContent>
      <RecallHeading recall={recall} />
      {recall.isWithdrawn ? (
        <Notice
          tone="neutral"
          icon="archive-outline"
          title={t("recalls.detail.withdrawnTitle")}
          message={t("recalls.detail.withdrawn")}
        />
      ) : null}
      {allergenNames.length > 0 ? (
        <Notice
          tone="danger"
          icon="alert-octagon"
          title={t("recalls.detail.allergen")}
          message={allergenNames.join(", ")}
        />
      ) : null}
      {matches.map((match) => (
        <Card key={match.item.id}>
          <MatchPanel match={match} />
        </Card>
      ))}
      <GuidanceCard notice={recall.notice} />
      <RiskCard recall={recall} />
      <LotsCard recall={recall} />
      {recall.notice.healthAdvice ? (
        <DetailCard title={t("recalls.detail.healthAdvice")} hasFrenchText>
          <FrenchText text={recall.notice.healthAdvice} />
        </DetailCard>
      ) : null}
      <ProductCard recall={recall} />
      <SourceCredit />
    </ScrollContent>
  );
}
