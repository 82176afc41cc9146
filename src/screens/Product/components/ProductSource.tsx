import { useTranslation } from "react-i18next";

import { getProductPageUrl, OPEN_FACTS_DATABASES } from "@api/openFoodFactsClient";
import { Button } from "@components/buttons/Button";
import { Column } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { useServices } from "@contexts/ServicesContext";
import { getPrintedBarcode } from "@domain/barcode/barcode";
import type { Product } from "@domain/product/product";

function Caption({ text }: { text: string }) {
  return (
    <Text variant="secondary" color="textSecondary" align="center">
      {text}
    </Text>
  );
}

/** The barcode, and the attribution that the provider's licence requires. */
export function ProductSource({ product }: { product: Product }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { barcode, facts, lookupStatus } = product;
  const source = OPEN_FACTS_DATABASES[facts?.productType ?? "food"].name;

  return (
    <Column gap="xs">
      <Caption text={t("product.barcode", { barcode: getPrintedBarcode(barcode) })} />
      {lookupStatus === "not_found" ? <Caption text={t("product.manual.source")} /> : null}
      {facts ? (
        <>
          <Caption text={t("product.attribution.text", { source })} />
          <Button
            variant="plain"
            size="small"
            icon="open-in-new"
            label={t("product.attribution.link", { source })}
            onPress={() => void links.openUrl(getProductPageUrl(facts, barcode))}
          />
        </>
      ) : null}
    </Column>
  );
}
