import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { Notice } from "@components/feedback/Notice";
import type { IconName } from "@components/media/Icon";
import type { Tone } from "@constants/theme";
import type { LookupState } from "@domain/product/lookupState";
import { useIsOnline } from "@hooks/useIsOnline";

type UnresolvedState = Exclude<LookupState, "found">;

const APPEARANCES: Record<UnresolvedState, { tone: Tone; icon: IconName }> = {
  loading: { tone: "neutral", icon: "magnify" },
  busy: { tone: "neutral", icon: "timer-sand" },
  offline: { tone: "neutral", icon: "cloud-off-outline" },
  failed: { tone: "warning", icon: "alert-outline" },
  unknown: { tone: "accent", icon: "help-circle-outline" },
};

type LookupNoticeProps = { lookupState: UnresolvedState; onRetry: () => void };

export function LookupNotice({ lookupState, onRetry }: LookupNoticeProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canRetry = isOnline && (lookupState === "offline" || lookupState === "failed");

  return (
    <Notice
      {...APPEARANCES[lookupState]}
      title={t(`product.lookup.${lookupState}.title`)}
      message={t(`product.lookup.${lookupState}.message`)}
    >
      {canRetry ? (
        <Button size="small" icon="refresh" label={t("common.actions.retry")} onPress={onRetry} />
      ) : null}
    </Notice>
  );
}
