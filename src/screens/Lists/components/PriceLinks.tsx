import coin from "@iconify-icons/fluent-emoji-flat/coin";
import store from "@iconify-icons/fluent-emoji-flat/convenience-store";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Thumbnail } from "@components/media/Thumbnail";

export function PriceLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<Thumbnail illustration={coin} />}
        title={t("prices.title")}
        subtitle={t("prices.description")}
        hasChevron
        onPress={() => navigation.navigate("PriceIndex")}
      />
      <ListRow
        leading={<Thumbnail illustration={store} />}
        title={t("prices.stores.title")}
        subtitle={t("prices.stores.description")}
        hasChevron
        onPress={() => navigation.navigate("Stores")}
      />
    </RowGroup>
  );
}
