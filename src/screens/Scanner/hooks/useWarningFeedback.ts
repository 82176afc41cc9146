import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { triggerHaptic } from "@components/feedback/haptics";
import type { ScanBatchRow } from "@domain/product/scanBatch";

/** Vibrates and announces once for each row of `warningRows`, which may be scrolled out of view. */
export function useWarningFeedback(warningRows: ScanBatchRow[]): void {
  const { t } = useTranslation();
  const announcedIds = useRef(new Set<string>());

  useEffect(() => {
    const newRows = warningRows.filter(({ entry }) => !announcedIds.current.has(entry.id));
    if (newRows.length > 0) triggerHaptic("warning");
    for (const { entry, draft } of newRows) {
      announcedIds.current.add(entry.id);
      AccessibilityInfo.announceForAccessibility(
        t("scanner.batch.warningAnnouncement", { name: draft.name }),
      );
    }
  }, [t, warningRows]);
}
