import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";

import { setBottomBarHeight } from "@redux/overlaySlice";
import { useAppDispatch } from "@redux/store";

/** Keeps the snackbar above the bottom `height` points while the calling screen is focused. */
export function useSnackbarOffset(height: number): void {
  const dispatch = useAppDispatch();
  // The startup screens render outside a navigator, where `useFocusEffect` throws.
  const navigation = use(NavigationContext);

  useEffect(() => {
    const reportHeight = () => void dispatch(setBottomBarHeight(height));
    if (!navigation || navigation.isFocused()) reportHeight();
    return navigation?.addListener("focus", reportHeight);
  }, [dispatch, height, navigation]);
}
