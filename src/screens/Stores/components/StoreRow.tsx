import storeIllustration from "@iconify-icons/fluent-emoji-flat/convenience-store";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { triggerHaptic } from "@components/feedback/haptics";
import { ListRow } from "@components/layout/ListRow";
import { Icon } from "@components/media/Icon";
import { Thumbnail } from "@components/media/Thumbnail";
import { MIN_TARGET_SIZE } from "@constants/theme";
import type { StoreSummary } from "@domain/prices/store";
import { useSaveStoreMutation } from "@hooks/stores";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

export function StoreRow({ store, onPress }: { store: StoreSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const { mutate: saveStore } = useSaveStoreMutation();
  const { name, isFavourite, priceCount } = store;

  function toggleFavourite() {
    triggerHaptic("selection");
    saveStore({ ...store, isFavourite: !isFavourite });
  }

  return (
    <ListRow
      leading={isCompact ? null : <Thumbnail illustration={storeIllustration} />}
      title={name}
      subtitle={
        priceCount > 0
          ? t("prices.stores.priceCount", { count: priceCount })
          : t("prices.stores.noPrices")
      }
      accessibilityHint={t("prices.stores.edit")}
      onPress={onPress}
      action={
        <Touchable
          role="checkbox"
          aria-checked={isFavourite}
          aria-label={t("prices.stores.favouriteNamed", { name })}
          onPress={toggleFavourite}
          style={styles.star}
        >
          <Icon
            name={isFavourite ? "star" : "star-outline"}
            size={26}
            color={isFavourite ? "favourite" : "outline"}
          />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  star: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
