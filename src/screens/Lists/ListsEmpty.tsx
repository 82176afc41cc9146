import baguette from "@iconify-icons/fluent-emoji-flat/baguette-bread";
import cheese from "@iconify-icons/fluent-emoji-flat/cheese-wedge";
import lemon from "@iconify-icons/fluent-emoji-flat/lemon";
import shoppingCart from "@iconify-icons/fluent-emoji-flat/shopping-cart";
import tomato from "@iconify-icons/fluent-emoji-flat/tomato";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

import { PriceLinks } from "./components/PriceLinks";
import { useCreateAndOpenList } from "./hooks/useCreateAndOpenList";

/** The first list needs no name: one tap opens it, ready for typing. */
export function ListsEmpty() {
  const { t } = useTranslation();
  const { createList, isCreating } = useCreateAndOpenList();

  return (
    <ScrollContent>
      <EmptyState
        illustration={shoppingCart}
        satellites={[lemon, cheese, tomato, baguette]}
        title={t("lists.empty.title")}
        message={t("lists.empty.message")}
      >
        <Button
          icon="plus"
          label={t("lists.empty.action")}
          isBusy={isCreating}
          onPress={createList}
        />
      </EmptyState>
      <PriceLinks />
    </ScrollContent>
  );
}
