import { useNavigation, useNavigationState } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { ButtonRow } from "@components/buttons/ButtonRow";
import { IconButton } from "@components/buttons/IconButton";
import { Column, Row } from "@components/layout/Flex";
import { PriceSheet } from "@components/prices/PriceSheet";
import { StockItemSheet } from "@components/stock/StockItemSheet";
import { toStockSubject, type Product } from "@domain/product/product";
import { useAddToList } from "@hooks/useAddToList";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

export function SecondaryProductActions({ product }: { product: Product }) {
  const { t } = useTranslation();
  const addToList = useAddToList();
  const [isRecordingPrice, setIsRecordingPrice] = useState(false);
  const { barcode, name } = toStockSubject(product);

  return (
    <Column>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon="basket-plus-outline"
          label={t("product.actions.addToList")}
          onPress={() => addToList({ barcode, name })}
        />
        <Button
          variant="secondary"
          size="small"
          icon="tag-outline"
          label={t("product.actions.recordPrice")}
          onPress={() => setIsRecordingPrice(true)}
        />
      </ButtonRow>
      {isRecordingPrice ? (
        <PriceSheet product={{ barcode, name }} onClose={() => setIsRecordingPrice(false)} />
      ) : null}
    </Column>
  );
}

/** "Add to stock", and after a scan the way back to the camera, within reach of the thumb. */
export function PrimaryProductActions({ product }: { product: Product }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isAboveScanner = useNavigationState(({ routes }) => routes.at(-2)?.name === "Scanner");
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Row gap="sm">
      <Column isFlexible>
        <Button
          icon={isCompact ? undefined : "plus"}
          label={t("product.actions.addToStock")}
          onPress={() => setIsAdding(true)}
        />
        <StockItemSheet
          target={isAdding ? { kind: "add", subject: toStockSubject(product) } : null}
          onClose={() => setIsAdding(false)}
        />
      </Column>
      {isAboveScanner ? (
        <IconButton
          variant="secondary"
          icon="barcode-scan"
          label={t("product.actions.scanNext")}
          onPress={() => navigation.goBack()}
        />
      ) : null}
    </Row>
  );
}
