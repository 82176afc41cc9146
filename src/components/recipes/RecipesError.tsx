import { useTranslation } from "react-i18next";

import { ErrorState } from "../feedback/ErrorState";

export function RecipesError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ErrorState
      title={t("recipes.error.title")}
      message={t("recipes.error.message")}
      onRetry={onRetry}
    />
  );
}
