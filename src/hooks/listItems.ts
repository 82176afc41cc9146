import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import { addListItems, type ListItemRequest } from "@workflows/shopping/addListItems";
import {
  deleteListItem,
  restoreListItem,
  updateListItem,
  type ListItemChanges,
} from "@workflows/shopping/changeListItem";
import { suggestListItems } from "@workflows/shopping/suggestListItems";
import { tickScannedProduct } from "@workflows/shopping/tickScannedProduct";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";

export function useListItemSuggestionsQuery(listId: string, typedName: string) {
  const { language } = useProfile();
  return useDatabaseQuery({
    queryKey: ["listItemSuggestions", listId, typedName, language],
    tables: ["list_item_history", "list_items", "shopping_lists"],
    keepsPreviousData: true,
    read: ({ database }) => suggestListItems(database, listId, typedName, language),
  });
}

export function useAddListItemMutation(listId: string) {
  return useSessionMutation((session, request: ListItemRequest) =>
    addListItems(session, [request], { listId }),
  );
}

export function useScanListItemMutation(listId: string) {
  return useSessionMutation((session, barcode: string) =>
    tickScannedProduct(session, listId, barcode),
  );
}

export function useUpdateListItemMutation(itemId: string) {
  return useSessionMutation((session, changes: ListItemChanges) =>
    updateListItem(session, itemId, changes),
  );
}

/** Offers Undo in the snackbar. */
export function useDeleteListItemMutation() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { mutate: restoreItem } = useSessionMutation(restoreListItem);

  return useSessionMutation(
    (session, { id }: { id: string; name: string }) => deleteListItem(session, id),
    {
      onSuccess: (deletedItem, { name }) => {
        if (!deletedItem) return;
        showSnackbar({
          text: t("lists.item.removed", { name }),
          actions: [{ label: t("common.actions.undo"), onPress: () => restoreItem(deletedItem) }],
        });
      },
    },
  );
}
