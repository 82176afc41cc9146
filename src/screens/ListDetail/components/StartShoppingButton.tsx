import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";

import { Button } from "@components/buttons/Button";
import { useIsTripStarted } from "@hooks/listItemTicks";

/** Hidden while the user types, which leaves the quick-add field right above the keyboard. */
export function StartShoppingButton({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTripStarted = useIsTripStarted(listId);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;

  return (
    <Button
      icon="cart-outline"
      label={t(isTripStarted ? "lists.continueShopping" : "lists.startShopping")}
      onPress={() => navigation.navigate("Shopping", { listId })}
    />
  );
}
