import { useTranslation } from "react-i18next";

import { Badge } from "@components/feedback/Badge";
import { Row } from "@components/layout/Flex";
import type { Recall } from "@domain/recalls/recall";

import { DetailCard, FrenchText } from "./DetailCard";

export function RiskCard({ recall: { risks, reason, notice } }: { recall: Recall }) {
  const { t } = useTranslation();
  const freeText = [...notice.otherRisks, reason].filter(Boolean).join("\n");
  if (risks.length === 0 && freeText === "") return null;
  return (
    <DetailCard title={t("recalls.detail.risk")} hasFrenchText={freeText !== ""}>
      {risks.length > 0 ? (
        <Row isWrapping gap="xs">
          {risks.map((risk) => (
            <Badge key={risk} tone="warning" label={t(`recalls.risks.${risk}`)} />
          ))}
        </Row>
      ) : null}
      {freeText === "" ? null : <FrenchText text={freeText} />}
    </DetailCard>
  );
}
