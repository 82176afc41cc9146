import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";
import { Row } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Sheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { ProductThumbnail } from "@components/product/ProductThumbnail";
import { SafetyBadge } from "@components/safety/SafetyBadge";
import { useFormatters } from "@hooks/useFormatters";
import type { StockConflict } from "@workflows/stock/readStockEntries";

const MAX_NAME_COUNT = 2;

/** Opens the product that conflicts with the profile, or the list of them if there are several. */
export function ConflictCard({ conflicts }: { conflicts: StockConflict[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatList } = useFormatters();
  const [isListOpen, setIsListOpen] = useState(false);
  const [firstConflict] = conflicts;
  if (!firstConflict) return null;

  const title = t("home.conflicts.title", { count: conflicts.length });
  const names = conflicts.map(({ product }) => product.name ?? product.barcode);
  const hiddenNameCount = names.length - MAX_NAME_COUNT;
  const shownNames = names.slice(0, MAX_NAME_COUNT);
  if (hiddenNameCount > 0) shownNames.push(t("home.conflicts.others", { count: hiddenNameCount }));
  const openProduct = (barcode: string) => navigation.navigate("Product", { barcode });

  return (
    <>
      <Notice
        tone="danger"
        icon="hand-back-left"
        title={title}
        message={formatList(shownNames)}
        onPress={() =>
          conflicts.length === 1 ? openProduct(firstConflict.product.barcode) : setIsListOpen(true)
        }
      />
      {isListOpen ? (
        <Sheet onClose={() => setIsListOpen(false)}>
          <SheetContent title={title}>
            <RowGroup>
              {conflicts.map(({ product: { barcode, name, foodId, category }, verdict }) => (
                <ListRow
                  key={barcode}
                  title={name ?? barcode}
                  leading={
                    <ProductThumbnail barcode={barcode} foodId={foodId} category={category} />
                  }
                  hasChevron
                  onPress={() => openProduct(barcode)}
                >
                  <Row>
                    <SafetyBadge verdict={verdict} />
                  </Row>
                </ListRow>
              ))}
            </RowGroup>
          </SheetContent>
        </Sheet>
      ) : null}
    </>
  );
}
