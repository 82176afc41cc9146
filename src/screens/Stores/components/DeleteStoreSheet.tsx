import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@components/feedback/ConfirmSheet";
import type { StoreSummary } from "@domain/prices/store";
import { useDeleteStoreMutation } from "@hooks/stores";

export function DeleteStoreSheet({ store, onClose }: { store: StoreSummary; onClose: () => void }) {
  const { t } = useTranslation();
  const { mutate: deleteStore, isPending } = useDeleteStoreMutation();

  return (
    <ConfirmSheet
      title={t("prices.stores.deleteTitle", { name: store.name })}
      message={
        store.priceCount > 0
          ? t("prices.stores.deletePrices", { count: store.priceCount })
          : t("prices.stores.deleteEmpty")
      }
      confirmLabel={t("common.actions.delete")}
      isBusy={isPending}
      onConfirm={() => deleteStore(store.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
