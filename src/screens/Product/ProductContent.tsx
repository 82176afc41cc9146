import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@components/buttons/IconButton";
import { Notice } from "@components/feedback/Notice";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { Row } from "@components/layout/Flex";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { Sheet } from "@components/layout/Sheet";
import { StackHeader } from "@components/layout/StackHeader";
import { ProductPriceCard } from "@components/prices/ProductPriceCard";
import { IngredientsCard } from "@components/safety/IngredientsCard";
import { SafetyBadge } from "@components/safety/SafetyBadge";
import { SafetyBanner } from "@components/safety/SafetyBanner";
import { ProductStockCard } from "@components/stock/ProductStockCard";
import { useProfile } from "@contexts/ProfileContext";
import { isInStoreBarcode } from "@domain/barcode/barcode";
import type { LookupState } from "@domain/product/lookupState";
import { isFoodProduct, toStockSubject, type Product } from "@domain/product/product";
import { getSafetyVerdict } from "@domain/safety/verdict";
import { useHasOpenRecall } from "@hooks/recalls";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

import { LookupNotice } from "./components/LookupNotice";
import { NutrientLevelsCard } from "./components/NutrientLevelsCard";
import { PrimaryProductActions, SecondaryProductActions } from "./components/ProductActions";
import { ProductEditForm } from "./components/ProductEditForm";
import { ProductGrades } from "./components/ProductGrades";
import { ProductHeading } from "./components/ProductHeading";
import { ProductSource } from "./components/ProductSource";
import { RecallAndStatus } from "./components/RecallAndStatus";

type ProductContentProps = { product: Product; lookupState: LookupState; onRetry: () => void };

export function ProductContent({ product, lookupState, onRetry }: ProductContentProps) {
  const { t } = useTranslation();
  const profile = useProfile();
  const isCompact = useIsCompactLayout();
  const [isEditing, setIsEditing] = useState(false);
  const { analysis, barcode, brand, facts, name } = product;
  const recallSubject = { barcode, name, brand };
  const hasOpenRecall = useHasOpenRecall(recallSubject);

  const verdict = getSafetyVerdict(analysis, profile);
  const verdictSummary =
    isCompact && verdict.reasons.length > 0 ? (
      <Row>
        <SafetyBadge verdict={verdict} />
      </Row>
    ) : null;
  const stockSubject = toStockSubject(product);
  const foodFacts = isFoodProduct(product) ? facts : null;
  const isLookupPending = lookupState !== "found" && lookupState !== "unknown";
  const openEditor = () => setIsEditing(true);
  // Three stacked buttons would leave a compact screen no room for the product.
  const secondaryActions = <SecondaryProductActions product={product} />;

  const headerActions = (
    <>
      <OfflineChip hasRequestFailed={lookupState === "offline"} />
      <IconButton icon="pencil-outline" label={t("product.actions.edit")} onPress={openEditor} />
    </>
  );
  const footer = (
    <>
      {isCompact ? null : secondaryActions}
      <PrimaryProductActions product={product} />
    </>
  );

  return (
    <Screen header={<StackHeader actions={headerActions} />} footer={footer}>
      <ScrollContent>
        <ProductHeading product={product} />
        <RecallAndStatus subject={recallSubject} summary={verdictSummary}>
          <SafetyBanner verdict={verdict} hasOpenRecall={hasOpenRecall} />
        </RecallAndStatus>
        {isLookupPending ? <LookupNotice lookupState={lookupState} onRetry={onRetry} /> : null}
        {facts && isInStoreBarcode(barcode) ? (
          <Notice
            tone="warning"
            icon="storefront-outline"
            title={t("product.inStore.title")}
            message={t("product.inStore.message")}
            onPress={openEditor}
          />
        ) : null}
        {name === null ? (
          <Notice
            tone="neutral"
            icon="pencil-outline"
            title={t("product.namePrompt.title")}
            message={t("product.namePrompt.message")}
            onPress={openEditor}
          />
        ) : null}
        {isCompact ? secondaryActions : null}
        {foodFacts ? <ProductGrades facts={foodFacts} /> : null}
        {facts && analysis && analysis !== "pending" ? (
          <IngredientsCard facts={facts} analysis={analysis} />
        ) : null}
        <ProductStockCard subject={stockSubject} />
        <ProductPriceCard barcode={barcode} name={stockSubject.name} />
        {foodFacts ? <NutrientLevelsCard levels={foodFacts.nutrientLevels} /> : null}
        <ProductSource product={product} />
      </ScrollContent>
      {isEditing ? (
        <Sheet onClose={() => setIsEditing(false)}>
          <ProductEditForm product={product} />
        </Sheet>
      ) : null}
    </Screen>
  );
}
