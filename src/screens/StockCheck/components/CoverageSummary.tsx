import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Icon } from "@components/media/Icon";
import { useSyncTimeText } from "@hooks/recallFeedStatus";
import { describeNames } from "@i18n/recallTexts";
import type { StockCheck } from "@workflows/recalls/checkStock";

/** What the check covered: how many items, against which sync, and how many it had to leave out. */
export function CoverageSummary({ check }: { check: StockCheck }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { itemCount, uncheckedNames, syncState } = check;
  const uncheckedCount = uncheckedNames.length;
  const syncTime = useSyncTimeText(syncState.lastSyncedAt);
  if (syncState.lastSyncedAt === null) return null;
  return (
    <RowGroup>
      <ListRow
        title={t("recalls.check.checked", { count: itemCount - uncheckedCount })}
        subtitle={syncTime}
        leading={<Icon name="shield-search" color="primary" />}
      />
      {uncheckedCount > 0 ? (
        <ListRow
          hasChevron
          title={t("recalls.check.unchecked", { count: uncheckedCount })}
          subtitle={t("recalls.check.uncheckedHint", { names: describeNames(t, uncheckedNames) })}
          leading={<Icon name="barcode-off" color="warning" />}
          onPress={() => navigation.navigate("Tabs", { screen: "Stock" }, { pop: true })}
        />
      ) : null}
    </RowGroup>
  );
}
