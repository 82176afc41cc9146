import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FloatingAction } from "@components/buttons/FloatingAction";
import { ScrollContent } from "@components/layout/ScrollContent";
import { Sheet } from "@components/layout/Sheet";
import { NameForm } from "@components/lists/NameForm";
import type { ShoppingListSummary } from "@domain/shopping/shoppingList";

import { ListCard } from "./components/ListCard";
import { PriceLinks } from "./components/PriceLinks";
import { useCreateAndOpenList } from "./hooks/useCreateAndOpenList";

export function ListsContent({ lists }: { lists: ShoppingListSummary[] }) {
  const { t } = useTranslation();
  const [isNamingList, setIsNamingList] = useState(false);
  const { createList, isCreating } = useCreateAndOpenList();

  return (
    <>
      <ScrollContent hasFloatingAction>
        {lists.map((list) => (
          <ListCard key={list.id} list={list} />
        ))}
        <PriceLinks />
      </ScrollContent>
      <FloatingAction
        icon="plus"
        label={t("lists.newList")}
        onPress={() => setIsNamingList(true)}
      />
      {isNamingList ? (
        <Sheet onClose={() => setIsNamingList(false)}>
          <NameForm
            title={t("lists.newList")}
            submitLabel={t("lists.create")}
            isBusy={isCreating}
            onSubmit={createList}
          />
        </Sheet>
      ) : null}
    </>
  );
}
