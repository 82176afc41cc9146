import { useTranslation } from "react-i18next";

import { findListedDetail, needsAnswer, type StockMatch } from "@domain/recalls/recallMatch";
import {
  useAnswerMatchMutation,
  useDisposeMatchedItemMutation,
  useReopenMatchMutation,
} from "@hooks/recallMatches";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import { LotComparison } from "./LotComparison";
import { MatchBadge } from "./MatchBadge";
import { useDoubleTapGuard } from "./useDoubleTapGuard";
import { Button } from "../buttons/Button";
import { ButtonRow } from "../buttons/ButtonRow";
import { Badge } from "../feedback/Badge";
import { Column, Row } from "../layout/Flex";
import { Text } from "../typography/Text";

/** The user's item in a recall: its lot beside the recalled ones, and the answers. */
export function MatchPanel({ match }: { match: StockMatch }) {
  const { t } = useTranslation();
  const isOpen = needsAnswer(match);
  const listedDetail = isOpen ? findListedDetail(match) : null;
  const hint = useMatchHint(match);
  return (
    <Column gap="md">
      <Row isWrapping justify="space-between" gap="sm">
        <Text variant="bodyStrong">{match.item.name}</Text>
        <MatchBadge match={match} />
      </Row>
      {hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
      {isOpen ? <LotComparison match={match} /> : null}
      {listedDetail ? (
        <Row>
          <Badge
            tone="danger"
            icon="alert-octagon"
            label={t(`recalls.match.listed.${listedDetail}`)}
          />
        </Row>
      ) : null}
      {isOpen ? <AnswerButtons match={match} /> : null}
      {match.answer ? <ReopenButton match={match} /> : null}
    </Column>
  );
}

function useMatchHint({ item, kind, isEarlier, answer }: StockMatch): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (answer !== null) return null;
  if (isEarlier) return t("recalls.match.earlierHint");
  if (item.consumedDate !== null) {
    const date = formatDate(item.consumedDate, today);
    return `${t("recalls.match.consumedOn", { date })} · ${t("recalls.match.defaultAdvice")}`;
  }
  return kind === "possible" ? t("recalls.match.possibleHint") : null;
}

function AnswerButtons({ match }: { match: StockMatch }) {
  const { t } = useTranslation();
  const { mutate: answerMatch } = useAnswerMatchMutation();
  const { mutate: disposeItem } = useDisposeMatchedItemMutation();
  const runOnce = useDoubleTapGuard();
  return (
    <ButtonRow>
      <Button
        size="small"
        variant="neutral"
        label={t("recalls.match.notMyLot")}
        onPress={() => runOnce(() => answerMatch({ match, answer: "not_my_lot" }))}
      />
      {match.item.consumedDate === null ? (
        <Button
          size="small"
          variant="dangerSecondary"
          label={t("recalls.match.dispose")}
          onPress={() => runOnce(() => disposeItem(match.item.id))}
        />
      ) : (
        <Button
          size="small"
          variant="secondary"
          label={t("recalls.match.acknowledge")}
          onPress={() => runOnce(() => answerMatch({ match, answer: "acknowledged" }))}
        />
      )}
    </ButtonRow>
  );
}

function ReopenButton({ match }: { match: StockMatch }) {
  const { t } = useTranslation();
  const { mutate: reopenMatch } = useReopenMatchMutation();
  return (
    <Button
      size="small"
      variant="secondary"
      icon="undo"
      label={t("recalls.match.reopen")}
      onPress={() => reopenMatch(match)}
    />
  );
}
