import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import { useIsOnline } from "@hooks/useIsOnline";

import { Badge } from "./Badge";
import { Icon } from "../media/Icon";

/** Renders nothing online. `hasRequestFailed` also shows it while the system reports a network. */
export function OfflineChip({ hasRequestFailed = false }: { hasRequestFailed?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();

  if (isOnline && !hasRequestFailed) return null;
  if (!isCompact) return <Badge icon="cloud-off-outline" label={t("common.offline")} />;
  return (
    <View accessible role="img" aria-label={t("common.offline")}>
      <Icon name="cloud-off-outline" color="textSecondary" />
    </View>
  );
}
