import { useTranslation } from "react-i18next";
import { match, P } from "ts-pattern";

import { IconButton } from "@components/buttons/IconButton";
import { ErrorState } from "@components/feedback/ErrorState";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";

import { AnswerButtons } from "./components/AnswerButtons";
import { useOverdueReview } from "./hooks/useOverdueReview";
import { OverdueReviewContent } from "./OverdueReviewContent";
import { OverdueReviewEmpty } from "./OverdueReviewEmpty";
import { OverdueReviewFinished } from "./OverdueReviewFinished";
import { OverdueReviewLoading } from "./OverdueReviewLoading";

export function OverdueReviewScreen() {
  const { t } = useTranslation();
  const { queue, isError, refetch, decisions, answerItem, undoLastAnswer } = useOverdueReview();
  const item = isError ? undefined : queue?.entry?.item;
  const undoButton = decisions.length > 0 && (
    <IconButton icon="undo" label={t("common.actions.undo")} onPress={undoLastAnswer} />
  );

  return (
    <Screen
      header={<StackHeader title={t("upkeep.review.title")} actions={undoButton} />}
      footer={item && <AnswerButtons onAnswer={(answer) => answerItem(item, answer)} />}
    >
      {match({ queue, isError, hasDecisions: decisions.length > 0 })
        .with({ isError: true }, () => <ErrorState onRetry={() => void refetch()} />)
        .with({ queue: undefined }, () => <OverdueReviewLoading />)
        .with({ queue: { entry: P.nonNullable } }, ({ queue: { entry, remainingCount } }) => (
          <OverdueReviewContent
            entry={entry}
            answeredCount={decisions.filter(({ itemId }) => itemId !== entry.item.id).length}
            remainingCount={remainingCount}
          />
        ))
        .with({ hasDecisions: true }, () => <OverdueReviewFinished decisions={decisions} />)
        .otherwise(() => (
          <OverdueReviewEmpty />
        ))}
    </Screen>
  );
}
