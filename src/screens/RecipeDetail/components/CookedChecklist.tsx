import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { CheckMark } from "@components/forms/CheckMark";
import { RowGroup } from "@components/layout/RowGroup";
import { useCloseSheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import type { ChecklistEntry } from "@domain/recipes/cookedChecklist";

import { StockItemRow } from "./StockItemRow";
import { useFinishItemsMutation } from "../hooks/useFinishItemsMutation";

export function CookedChecklist({ entries }: { entries: ChecklistEntry[] }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { mutate: finishItems, isPending } = useFinishItemsMutation();
  const [finishedIds, setFinishedIds] = useState(
    entries.filter(({ isLikelyFinished }) => isLikelyFinished).map(({ item }) => item.id),
  );

  function toggleItem(id: string) {
    setFinishedIds((ids) =>
      ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
    );
  }

  const footer =
    finishedIds.length === 0 ? (
      <Button variant="secondary" label={t("recipes.cooked.keepAll")} onPress={closeSheet} />
    ) : (
      <Button
        label={t("recipes.cooked.confirm", { count: finishedIds.length })}
        isBusy={isPending}
        onPress={() => finishItems(finishedIds, { onSuccess: closeSheet })}
      />
    );
  return (
    <SheetContent
      title={t("recipes.cooked.title")}
      subtitle={t("recipes.cooked.subtitle")}
      footer={footer}
    >
      <RowGroup>
        {entries.map(({ item }) => (
          <StockItemRow
            key={item.id}
            role="checkbox"
            aria-checked={finishedIds.includes(item.id)}
            item={item}
            trailing={<CheckMark isChecked={finishedIds.includes(item.id)} />}
            onPress={() => toggleItem(item.id)}
          />
        ))}
      </RowGroup>
    </SheetContent>
  );
}
