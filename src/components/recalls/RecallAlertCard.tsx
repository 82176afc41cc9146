import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { getMatchSection, needsAnswer } from "@domain/recalls/recallMatch";
import { useStockMatchesQuery } from "@hooks/recallMatches";
import { describeMatches } from "@i18n/recallTexts";

import { MATCH_STYLES } from "./matchStyles";
import { Notice } from "../feedback/Notice";

/** Home's warning. Renders nothing while no match waits for an answer. */
export function RecallAlertCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: matches = [] } = useStockMatchesQuery((all) => all.filter(needsAnswer));
  const [firstMatch] = matches;
  if (!firstMatch) return null;

  const { title, body } = describeMatches(t, matches);
  const hasOneRecall = matches.every(({ recall }) => recall.id === firstMatch.recall.id);
  return (
    <Notice
      {...MATCH_STYLES[getMatchSection(firstMatch)]}
      title={title}
      message={body}
      onPress={() =>
        hasOneRecall
          ? navigation.navigate("RecallDetail", { recallId: firstMatch.recall.id })
          : navigation.navigate("StockCheck")
      }
    />
  );
}
