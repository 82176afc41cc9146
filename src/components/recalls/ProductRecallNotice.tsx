import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { getPublicationDate } from "@domain/recalls/recall";
import { canCheckSubject } from "@domain/recalls/recallCriteria";
import type { ProductRecall, RecallSubject } from "@domain/recalls/recallMatch";
import { useRecallSyncStateQuery } from "@hooks/recallFeedStatus";
import { useProductRecallsQuery } from "@hooks/recalls";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import { MATCH_STYLES } from "./matchStyles";
import { NoRecallLine, StatusLine } from "./NoRecallLine";
import { triggerHaptic } from "../feedback/haptics";
import { Notice } from "../feedback/Notice";
import { Column } from "../layout/Flex";

type ProductRecallNoticeProps = {
  subject: RecallSubject;
  /** Called before the recall opens, for a caller that must close a sheet. */
  onOpenRecall?: () => void;
};

/** The result of the scan-time check: each open recall, the latest earlier one, or none found. */
export function ProductRecallNotice({ subject, onOpenRecall }: ProductRecallNoticeProps) {
  const { t } = useTranslation();
  const { data: recalls, isError } = useProductRecallsQuery(subject);
  const { data: syncState } = useRecallSyncStateQuery();
  const openRecalls = recalls?.filter(({ isEarlier }) => !isEarlier) ?? [];
  const warning = openRecalls[0] && t(`recalls.product.${openRecalls[0].kind}`);

  useEffect(() => {
    if (!warning) return;
    triggerHaptic("warning");
    AccessibilityInfo.announceForAccessibility(warning);
  }, [warning]);

  const notChecked = t("recalls.product.notChecked");
  if (isError) return <StatusLine title={notChecked} message={t("recalls.product.checkFailed")} />;
  if (!recalls || !syncState) return null;
  if (recalls.length === 0) {
    return canCheckSubject(subject) ? (
      <NoRecallLine syncState={syncState} />
    ) : (
      <StatusLine title={notChecked} message={t("recalls.product.notCheckable")} />
    );
  }
  return (
    <Column gap="sm">
      {(openRecalls.length > 0 ? openRecalls : recalls.slice(0, 1)).map((productRecall) => (
        <RecallNotice key={productRecall.recall.id} {...productRecall} onOpen={onOpenRecall} />
      ))}
    </Column>
  );
}

function RecallNotice({
  recall,
  kind,
  isEarlier,
  onOpen,
}: ProductRecall & { onOpen?: () => void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const navigation = useNavigation();
  const details = [
    ...recall.risks.slice(0, 1).map((risk) => t(`recalls.risks.${risk}`)),
    formatDate(getPublicationDate(recall), today),
    t(isEarlier ? "recalls.product.earlier" : "recalls.product.checkLot"),
  ];
  return (
    <Notice
      {...MATCH_STYLES[isEarlier ? "earlier" : kind]}
      title={t(isEarlier ? "recalls.status.earlier" : `recalls.product.${kind}`)}
      message={details.join(" · ")}
      onPress={() => {
        onOpen?.();
        navigation.navigate("RecallDetail", { recallId: recall.id });
      }}
    />
  );
}
