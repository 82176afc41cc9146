import { useTranslation } from "react-i18next";

import { ProgressBar } from "../feedback/ProgressBar";
import { Card } from "../layout/Card";
import { SheetContent } from "../layout/SheetContent";
import { Text } from "../typography/Text";

/** The content of a sheet that stays open until a long operation ends. */
export function ProgressContent({ title, progress }: { title: string; progress: number }) {
  const { t } = useTranslation();
  return (
    <SheetContent title={title} isLocked>
      <Card gap="md">
        <ProgressBar label={title} progress={progress} />
        <Text variant="secondary" color="textSecondary">
          {t("data.keepOpen")}
        </Text>
      </Card>
    </SheetContent>
  );
}
