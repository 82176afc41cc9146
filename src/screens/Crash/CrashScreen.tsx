import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { ErrorState } from "@components/feedback/ErrorState";
import { Screen } from "@components/layout/Screen";

/** Replaces the navigator after a render error. Resetting mounts a new navigator, on Home. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        title={t("startup.crash.title")}
        message={t("startup.crash.message")}
        retryLabel={t("startup.crash.action")}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
