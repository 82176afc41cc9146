import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  addListItems,
  type AddListItemsOptions,
  type AddListItemsResult,
  type ListItemRequest,
} from "@workflows/shopping/addListItems";

import { useSessionMutation } from "./useSessionMutation";
import { useSnackbar } from "./useSnackbar";

type AddToListOptions = Pick<AddListItemsOptions, "skipListed">;

/** Returns a function that adds to the last used list, creating one if needed, and says so. */
export function useAddToList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  function describeResult({ list, items }: AddListItemsResult): string {
    const [firstItem] = items;
    if (!firstItem) return t("lists.added.nothing", { list: list.name });
    return items.length === 1
      ? t("lists.added.named", { name: firstItem.name, list: list.name })
      : t("lists.added.counted", { count: items.length, list: list.name });
  }

  const { mutate } = useSessionMutation(
    (session, { requests, ...options }: AddToListOptions & { requests: ListItemRequest[] }) =>
      addListItems(session, requests, options),
    {
      onSuccess: (result) => {
        const openList = () => navigation.navigate("ListDetail", { listId: result.list.id });
        showSnackbar({
          text: describeResult(result),
          actions: [{ label: t("lists.view"), onPress: openList }],
        });
      },
    },
  );

  return (requests: ListItemRequest | readonly ListItemRequest[], options?: AddToListOptions) =>
    mutate({ requests: [requests].flat(), ...options });
}
