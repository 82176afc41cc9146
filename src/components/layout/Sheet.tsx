import { Portal } from "@gorhom/portal";
import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { createRequiredContext } from "@contexts/createRequiredContext";
import { registerSheet, unregisterSheet } from "@redux/overlaySlice";
import { useAppDispatch } from "@redux/store";

const [CloseSheetContext, useCloseSheet] = createRequiredContext<() => void>("CloseSheetContext");
export { useCloseSheet };

type SheetProps = {
  children: ReactNode;
  /** Omit it only for locked content. */
  onClose?: () => void;
};

function ignoreClose() {}

/**
 * A bottom sheet, open while it is mounted. It closes when its screen loses focus.
 *
 * `children` is a component that renders `SheetContent`. It renders in a portal, one commit after
 * its parent, so the state of a text field must live in that component and not above `Sheet`.
 */
export function Sheet({ children, onClose = ignoreClose }: SheetProps) {
  const dispatch = useAppDispatch();
  const navigation = use(NavigationContext);

  useEffect(() => {
    dispatch(registerSheet());
    return () => void dispatch(unregisterSheet());
  }, [dispatch]);

  // An input under the sheet would keep the keyboard. This runs before `children` can take focus.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => navigation?.addListener("blur", () => onClose()), [navigation, onClose]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <CloseSheetContext value={onClose}>{children}</CloseSheetContext>
      </NavigationContext>
    </Portal>
  );
}
