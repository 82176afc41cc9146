import { useTranslation } from "react-i18next";

import type { RecallLot } from "@domain/recalls/recall";
import { useFormatters } from "@hooks/useFormatters";
import { describeLotDates, describeLotText } from "@i18n/recallTexts";

import { Column } from "../layout/Flex";
import { Text } from "../typography/Text";

export function LotSummary({ lot, showsCode }: { lot: RecallLot; showsCode?: boolean }) {
  const { t } = useTranslation();
  const dates = describeLotDates(t, useFormatters(), lot);
  return (
    <Column>
      {lot.lotText ? (
        <Text variant="secondaryStrong">{describeLotText(t, lot.lotText)}</Text>
      ) : null}
      {dates ? <Text variant="secondary">{dates}</Text> : null}
      {showsCode && lot.code ? (
        <Text variant="secondary" color="textSecondary" isTabular>
          {lot.code}
        </Text>
      ) : null}
    </Column>
  );
}
