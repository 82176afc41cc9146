import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DiscardButtons } from "./DiscardButtons";
import { Sheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";

/** Asks before a back button or swipe leaves a screen's form. A sheet's form uses `SheetContent`. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;

  const keepEditing = () => setBlockedAction(null);
  return (
    <Sheet onClose={keepEditing}>
      <SheetContent
        title={t("common.unsavedChanges.title")}
        footer={
          <DiscardButtons
            onDiscard={() => navigation.dispatch(blockedAction)}
            onKeepEditing={keepEditing}
          />
        }
      />
    </Sheet>
  );
}
