import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { Column } from "@components/layout/Flex";
import { RowGroup } from "@components/layout/RowGroup";
import { ProductRecallNotice } from "@components/recalls/ProductRecallNotice";
import { SafetyBanner } from "@components/safety/SafetyBanner";
import { LiveText } from "@components/typography/LiveText";
import { Text } from "@components/typography/Text";
import { useProfile } from "@contexts/ProfileContext";
import { getSafetyVerdict } from "@domain/safety/verdict";
import type { ListEntry } from "@domain/shopping/listEntry";
import type { ScanOutcome } from "@workflows/shopping/tickScannedProduct";

import { ShoppingRow } from "./ShoppingRow";

type ScanResultProps = {
  /** The last barcode scanned, if any. `action` and `entry` follow once it is identified. */
  barcode?: string;
  action?: ScanOutcome["action"];
  entry?: ListEntry;
  onEditPrice: () => void;
  /** Offered for a product that the scan added, which may have been scanned only to check it. */
  onRemove: (entry: ListEntry) => void;
};

export function ScanResult({ barcode, action, entry, onEditPrice, onRemove }: ScanResultProps) {
  const { t } = useTranslation();
  const profile = useProfile();

  if (!barcode) {
    return (
      <Text color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
        {t("lists.scan.hint")}
      </Text>
    );
  }

  // A typed item that was just matched has no product until the list is read again.
  const product = entry?.product;
  const subject = { barcode, name: product?.name ?? null, brand: product?.brand ?? null };

  // Warnings come before the row, and an open recall first, so that a short panel shows them.
  return (
    <>
      <Column gap="sm" style={entry?.recallKind ? { flexDirection: "column-reverse" } : null}>
        {product ? (
          <SafetyBanner
            verdict={getSafetyVerdict(product.analysis, profile)}
            hasOpenRecall={entry.recallKind !== null}
          />
        ) : null}
        <ProductRecallNotice subject={subject} />
      </Column>
      <LiveText role="alert" variant="secondaryStrong" color="textSecondary">
        {t(`lists.scan.${action ?? "lookingUp"}`)}
      </LiveText>
      {entry ? (
        <RowGroup>
          <ShoppingRow entry={entry} onEditPrice={onEditPrice} />
        </RowGroup>
      ) : null}
      {entry && action === "added" ? (
        <Button
          variant="dangerPlain"
          size="small"
          label={t("lists.item.removeFromList")}
          onPress={() => onRemove(entry)}
        />
      ) : null}
    </>
  );
}
