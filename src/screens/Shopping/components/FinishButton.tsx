import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { Sheet } from "@components/layout/Sheet";
import type { ListContent, ListEntry } from "@domain/shopping/listEntry";
import { useTickedItemIds } from "@hooks/listItemTicks";
import { useStoresQuery } from "@hooks/stores";

import { TripReviewForm } from "./TripReviewForm";

export function FinishButton({ content: { list, entries } }: { content: ListContent }) {
  const { t } = useTranslation();
  const tickedIds = useTickedItemIds(list.id);
  const { data: stores = [] } = useStoresQuery();
  // A snapshot, since finishing removes these entries from the list while the sheet is open.
  const [boughtEntries, setBoughtEntries] = useState<ListEntry[] | null>(null);

  return (
    <>
      <Button
        label={t("lists.shopping.finish")}
        isDisabled={tickedIds.length === 0}
        onPress={() => setBoughtEntries(entries.filter(({ id }) => tickedIds.includes(id)))}
      />
      {boughtEntries ? (
        <Sheet onClose={() => setBoughtEntries(null)}>
          <TripReviewForm list={list} entries={boughtEntries} stores={stores} />
        </Sheet>
      ) : null}
    </>
  );
}
