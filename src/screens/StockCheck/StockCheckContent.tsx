import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@components/feedback/Notice";
import { Column } from "@components/layout/Flex";
import { groupRows } from "@components/layout/groupRows";
import { GroupLabel } from "@components/layout/SectionHeader";
import { VirtualList } from "@components/layout/VirtualList";
import { FeedStatusNotice } from "@components/recalls/FeedStatusNotice";
import { MATCH_STYLES } from "@components/recalls/matchStyles";
import { SourceCredit } from "@components/recalls/SourceCredit";
import { SPACING } from "@constants/theme";
import { getMatchSection, needsAnswer, type StockMatch } from "@domain/recalls/recallMatch";
import { describeMatches } from "@i18n/recallTexts";
import type { StockCheck } from "@workflows/recalls/checkStock";

import { CoverageSummary } from "./components/CoverageSummary";
import { MatchCard } from "./components/MatchCard";

export function StockCheckContent({ check }: { check: StockCheck }) {
  const { t } = useTranslation();
  const entries = groupRows(
    check.matches,
    getMatchSection,
    ({ item, recall }) => `${item.id} ${recall.id}`,
  );
  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === "label" ? (
          <GroupLabel title={t(`recalls.check.sections.${entry.group}`)} />
        ) : (
          <View style={!entry.isLast && styles.card}>
            <MatchCard match={entry.item} />
          </View>
        )
      }
      ListHeaderComponent={
        <Column gap="md">
          <ResultNotice matches={check.matches.filter(needsAnswer)} />
          <FeedStatusNotice syncState={check.syncState} />
        </Column>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <CoverageSummary check={check} />
          <SourceCredit />
        </View>
      }
    />
  );
}

function ResultNotice({ matches }: { matches: StockMatch[] }) {
  const { t } = useTranslation();
  if (!matches[0]) {
    return <Notice tone="neutral" icon="shield-search" title={t("recalls.check.noOpenRecall")} />;
  }
  const { title, body } = describeMatches(t, matches);
  return <Notice {...MATCH_STYLES[getMatchSection(matches[0])]} title={title} message={body} />;
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.xl },
});
