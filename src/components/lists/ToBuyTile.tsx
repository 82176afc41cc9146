import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useShoppingListsQuery } from "@hooks/shoppingLists";
import { useFormatters } from "@hooks/useFormatters";

import { StatTile } from "../feedback/StatTile";

/** Counts the unticked items of every list. It opens their list if they are all on one. */
export function ToBuyTile({ isHiddenAtZero = false }: { isHiddenAtZero?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { data: lists } = useShoppingListsQuery({ subscribed: useIsFocused() });
  if (!lists) return null;

  const openLists = lists.filter((list) => list.itemCount > list.tickedCount);
  const count = openLists.reduce((sum, list) => sum + list.itemCount - list.tickedCount, 0);
  if (count === 0 && isHiddenAtZero) return null;
  const onlyList = openLists.length === 1 ? openLists[0] : undefined;

  return (
    <StatTile
      value={formatNumber(count)}
      label={t("lists.toBuy", { count })}
      icon="basket-outline"
      onPress={() =>
        onlyList
          ? navigation.navigate("ListDetail", { listId: onlyList.id })
          : navigation.navigate("Tabs", { screen: "Lists" })
      }
    />
  );
}
