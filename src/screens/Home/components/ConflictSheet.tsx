import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { Row } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { Sheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { ProductThumbnail } from "@components/product/ProductThumbnail";
import { SafetyBadge } from "@components/safety/SafetyBadge";
import { Text } from "@components/typography/Text";
import { useDismissConflictsMutation } from "@hooks/stock";
import type { StockConflict } from "@workflows/stock/stockConflicts";

type ConflictSheetProps = { conflicts: StockConflict[]; onClose: () => void };

export function ConflictSheet({ conflicts, onClose }: ConflictSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: dismissConflicts, isPending } = useDismissConflictsMutation();
  const count = conflicts.length;

  const footer = (
    <Button
      label={t("home.conflicts.dismiss")}
      isBusy={isPending}
      onPress={() => dismissConflicts(conflicts, { onSuccess: onClose })}
    />
  );

  return (
    <Sheet onClose={onClose}>
      <SheetContent title={t("home.conflicts.title", { count })} footer={footer}>
        <RowGroup>
          {conflicts.map(({ product: { barcode, name, foodId, category }, verdict }) => (
            <ListRow
              key={barcode}
              title={name ?? barcode}
              leading={<ProductThumbnail barcode={barcode} foodId={foodId} category={category} />}
              hasChevron
              onPress={() => navigation.navigate("Product", { barcode })}
            >
              <Row>
                <SafetyBadge verdict={verdict} />
              </Row>
            </ListRow>
          ))}
        </RowGroup>
        <Text variant="secondary" color="textSecondary">
          {t("home.conflicts.explanation", { count })}
        </Text>
      </SheetContent>
    </Sheet>
  );
}
