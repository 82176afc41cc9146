import { useTranslation } from "react-i18next";

import { ErrorState } from "@components/feedback/ErrorState";
import { Screen } from "@components/layout/Screen";

type UnavailableScreenProps = { cause: "unavailable" | "eraseFailed"; onRetry: () => void };

/** A failure that may pass, such as a locked key store. It offers nothing destructive. */
export function UnavailableScreen({ cause, onRetry }: UnavailableScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
