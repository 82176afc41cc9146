import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { FloatingAction } from "../buttons/FloatingAction";

/** Opens the scanner. A compact layout gets a label that stays on one line. */
export function ScanAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  return (
    <FloatingAction
      icon="barcode-scan"
      label={t(isCompact ? "stock.scan" : "common.actions.scan")}
      onPress={() => navigation.navigate("Scanner")}
    />
  );
}
