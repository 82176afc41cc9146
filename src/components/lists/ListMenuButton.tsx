import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ShoppingList } from "@domain/shopping/shoppingList";
import {
  useDeleteShoppingListMutation,
  useRenameShoppingListMutation,
  useShareShoppingListMutation,
} from "@hooks/shoppingLists";

import { NameForm } from "./NameForm";
import { IconButton } from "../buttons/IconButton";
import { ConfirmSheet } from "../feedback/ConfirmSheet";
import { MenuSheet } from "../feedback/MenuSheet";
import { Sheet } from "../layout/Sheet";

type ListMenuButtonProps = {
  list: ShoppingList;
  itemCount: number;
  variant: "card" | "plain";
  onDeleted?: () => void;
};

/** Share, rename and delete, with their sheets. */
export function ListMenuButton({ list, itemCount, variant, onDeleted }: ListMenuButtonProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<"menu" | "rename" | "delete" | null>(null);
  const { mutate: shareList } = useShareShoppingListMutation(list.id);
  const renameList = useRenameShoppingListMutation(list.id);
  const deleteList = useDeleteShoppingListMutation(list.id, onDeleted);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <IconButton
        variant={variant}
        icon="dots-horizontal"
        label={t("lists.options", { name: list.name })}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" ? (
        <MenuSheet
          title={list.name}
          onClose={closeSheet}
          items={[
            { label: t("lists.share"), icon: "share-variant-outline", onPress: () => shareList() },
            {
              label: t("lists.rename"),
              icon: "pencil-outline",
              onPress: () => setOpenSheet("rename"),
            },
            {
              label: t("lists.delete"),
              icon: "trash-can-outline",
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
        />
      ) : null}
      {openSheet === "rename" ? (
        <Sheet onClose={closeSheet}>
          <NameForm
            title={t("lists.rename")}
            submitLabel={t("common.actions.save")}
            initialName={list.name}
            isBusy={renameList.isPending}
            onSubmit={(name) => renameList.mutate(name, { onSuccess: closeSheet })}
          />
        </Sheet>
      ) : null}
      {openSheet === "delete" ? (
        <ConfirmSheet
          title={t("lists.deleteConfirmation.title", { name: list.name })}
          message={
            itemCount > 0
              ? t("lists.deleteConfirmation.items", { count: itemCount })
              : t("lists.deleteConfirmation.empty")
          }
          confirmLabel={t("lists.delete")}
          isBusy={deleteList.isPending}
          onConfirm={() => deleteList.mutate()}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
