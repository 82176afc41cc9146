import { useNavigation } from "@react-navigation/native";

import { useCreateShoppingListMutation } from "@hooks/shoppingLists";

export function useCreateAndOpenList() {
  const navigation = useNavigation();
  const { mutate, isPending } = useCreateShoppingListMutation((list) =>
    navigation.navigate("ListDetail", { listId: list.id }),
  );
  return { createList: (name?: string) => mutate(name), isCreating: isPending };
}
