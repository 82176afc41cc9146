import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";
import { useFormatters } from "@hooks/useFormatters";
import type { StockConflict } from "@workflows/stock/stockConflicts";

import { ConflictSheet } from "./ConflictSheet";

const MAX_NAME_COUNT = 2;

/** `conflicts` must not be empty. */
export function ConflictCard({ conflicts }: { conflicts: StockConflict[] }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const names = conflicts.map(({ product }) => product.name ?? product.barcode);
  const hiddenNameCount = names.length - MAX_NAME_COUNT;
  const shownNames = names.slice(0, MAX_NAME_COUNT);
  if (hiddenNameCount > 0) shownNames.push(t("home.conflicts.others", { count: hiddenNameCount }));

  return (
    <>
      <Notice
        tone="danger"
        icon="hand-back-left"
        title={t("home.conflicts.title", { count: conflicts.length })}
        message={formatList(shownNames)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen ? (
        <ConflictSheet conflicts={conflicts} onClose={() => setIsSheetOpen(false)} />
      ) : null}
    </>
  );
}
