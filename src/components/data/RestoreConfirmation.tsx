import { useTranslation } from "react-i18next";

import type { Language } from "@data/vocabulary";
import type { DataCounts } from "@db/repositories/backupRepository";
import { toCalendarDate } from "@domain/date/calendarDate";
import { findDroppedRules, type DietaryProfile } from "@domain/profile/profile";
import { getFormatters } from "@i18n/formatters";
import type { InspectedBackup } from "@workflows/data/inspectBackup";

import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { IconRow } from "../layout/IconRow";
import { RowGroup } from "../layout/RowGroup";
import { SheetContent } from "../layout/SheetContent";

/** What a restore replaces: nothing at first run, a locked database, or the current data. */
export type ReplacedData = "none" | "locked" | { counts?: DataCounts; profile: DietaryProfile };

type RestoreConfirmationProps = {
  backup: InspectedBackup;
  replacedData: ReplacedData;
  onConfirm: () => void;
};

export function RestoreConfirmation({ backup, replacedData, onConfirm }: RestoreConfirmationProps) {
  const { t, i18n } = useTranslation();
  const { formatDatePattern } = getFormatters(i18n.language as Language, backup.profile.currency);
  const backupDate = formatDatePattern(toCalendarDate(backup.createdAt), "PPP");

  const describeCounts = ({ stockCount, listCount, priceCount }: DataCounts) =>
    [
      t("data.counts.stock", { count: stockCount }),
      t("data.counts.lists", { count: listCount }),
      t("data.counts.prices", { count: priceCount }),
    ].join(" · ");

  const currentData = typeof replacedData === "object" ? replacedData : null;
  const droppedRules = currentData && findDroppedRules(currentData.profile, backup.profile);
  const droppedNames = [
    ...(droppedRules?.allergens ?? []).map((allergen) => t(`safety.allergens.${allergen}`)),
    ...(droppedRules?.diet ? [t(`safety.diets.${droppedRules.diet}`)] : []),
  ];

  const footer = (
    <Button
      variant={replacedData === "none" ? "primary" : "danger"}
      label={t(replacedData === "none" ? "data.restore.confirm" : "data.restore.confirmReplace")}
      onPress={onConfirm}
    />
  );

  return (
    <SheetContent title={t("data.restore.title")} footer={footer}>
      {droppedNames.length > 0 ? (
        <Notice
          tone="danger"
          icon="alert-octagon"
          title={t("data.restore.droppedTitle", { names: droppedNames.join(", ") })}
          message={t("data.restore.droppedMessage")}
        />
      ) : null}
      <RowGroup>
        <IconRow
          icon="backup-restore"
          title={t("data.restore.source", { date: backupDate })}
          subtitle={describeCounts(backup.counts)}
        />
        {replacedData === "none" ? null : (
          <IconRow
            icon="delete-outline"
            isDestructive
            title={t("data.restore.replaces")}
            subtitle={
              currentData
                ? currentData.counts && describeCounts(currentData.counts)
                : t("data.restore.lockedData")
            }
          />
        )}
      </RowGroup>
    </SheetContent>
  );
}
