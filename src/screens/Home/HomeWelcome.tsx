import baguette from "@iconify-icons/fluent-emoji-flat/baguette-bread";
import basket from "@iconify-icons/fluent-emoji-flat/basket";
import carrot from "@iconify-icons/fluent-emoji-flat/carrot";
import glassOfMilk from "@iconify-icons/fluent-emoji-flat/glass-of-milk";
import redApple from "@iconify-icons/fluent-emoji-flat/red-apple";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { Row } from "@components/layout/Flex";
import { ScrollContent } from "@components/layout/ScrollContent";
import { ToBuyTile } from "@components/lists/ToBuyTile";

export function HomeWelcome({ onScan, onAdd }: { onScan: () => void; onAdd: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={basket}
        satellites={[carrot, glassOfMilk, redApple, baguette]}
        title={t("home.welcome.title")}
        message={t("home.welcome.message")}
      >
        <Button icon="barcode-scan" label={t("common.actions.scan")} onPress={onScan} />
        <Button variant="secondary" label={t("stock.addWithoutBarcode")} onPress={onAdd} />
      </EmptyState>
      <Row>
        <ToBuyTile isHiddenAtZero />
      </Row>
    </ScrollContent>
  );
}
