import wrench from "@iconify-icons/fluent-emoji-flat/wrench";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";
import { Button } from "../buttons/Button";
import { ScrollContent } from "../layout/ScrollContent";

type ErrorStateProps = {
  onRetry: () => void;
  title?: string;
  message?: string;
  retryLabel?: string;
};

/** A screen's whole body after a failure. The default text describes a failed database read. */
export function ErrorState({ onRetry, title, message, retryLabel }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={wrench}
        tone="warning"
        title={title ?? t("common.errors.readTitle")}
        message={message ?? t("common.errors.read")}
      >
        <Button icon="refresh" label={retryLabel ?? t("common.actions.retry")} onPress={onRetry} />
      </EmptyState>
    </ScrollContent>
  );
}
