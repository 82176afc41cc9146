import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { triggerHaptic } from "@components/feedback/haptics";
import { useFinishShoppingTripMutation } from "@hooks/shoppingLists";
import { useSnackbar } from "@hooks/useSnackbar";

/** Finishes the trip, leaves shopping mode and reports what was saved. */
export function useFinishTrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  const { mutate, isPending } = useFinishShoppingTripMutation(
    ({ boughtCount, stockedCount, priceCount }) => {
      // The second of a double tap.
      if (boughtCount === 0) return;
      const details = [
        stockedCount > 0 && t("lists.finish.stocked", { count: stockedCount }),
        priceCount > 0 && t("lists.finish.recorded", { count: priceCount }),
      ];
      triggerHaptic("success");
      showSnackbar({ text: details.filter(Boolean).join(" · ") || t("lists.finish.done") });
      navigation.navigate("Tabs", { screen: stockedCount > 0 ? "Stock" : "Lists" }, { pop: true });
    },
  );

  return { finishTrip: mutate, isFinishing: isPending };
}
