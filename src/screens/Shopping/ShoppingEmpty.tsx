import shoppingCart from "@iconify-icons/fluent-emoji-flat/shopping-cart";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { ScrollContent } from "@components/layout/ScrollContent";

export function ShoppingEmpty({ onScan, onAdd }: { onScan: () => void; onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={shoppingCart}
        title={t("lists.shopping.emptyTitle")}
        message={t("lists.shopping.emptyMessage")}
      >
        <Button icon="barcode-scan" label={t("common.actions.scan")} onPress={onScan} />
        <Button variant="secondary" label={t("lists.quickAdd.label")} onPress={onAdd} />
      </EmptyState>
    </ScrollContent>
  );
}
