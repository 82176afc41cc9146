import partyPopper from "@iconify-icons/fluent-emoji-flat/party-popper";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { Row } from "@components/layout/Flex";
import { ScrollContent } from "@components/layout/ScrollContent";
import { OutcomeCount } from "@components/waste/OutcomeCount";
import { SPACING } from "@constants/theme";
import type { ReviewAnswer, ReviewDecision } from "@workflows/overdue/reviewOverdueItems";

export function OverdueReviewFinished({ decisions }: { decisions: ReviewDecision[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t("upkeep.review.finishedTitle");
  const countAnswers = (answer: ReviewAnswer) =>
    decisions.filter((decision) => decision.answer === answer).length;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ScrollContent>
      <EmptyState
        illustration={partyPopper}
        title={title}
        message={t("upkeep.review.finishedMessage")}
      >
        <Row isWrapping align="stretch" gap="sm" style={{ marginBottom: SPACING.lg }}>
          <OutcomeCount outcome="consumed" count={countAnswers("consumed")} />
          <OutcomeCount outcome="discarded" count={countAnswers("discarded")} />
          <OutcomeCount outcome="kept" count={countAnswers("kept")} />
        </Row>
        <Button label={t("common.actions.done")} onPress={() => navigation.goBack()} />
        <Button
          variant="plain"
          label={t("upkeep.review.openWaste")}
          onPress={() => navigation.dispatch(StackActions.replace("WasteSummary"))}
        />
      </EmptyState>
    </ScrollContent>
  );
}
