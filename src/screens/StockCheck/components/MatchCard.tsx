import { StyleSheet, View } from "react-native";

import { RowGroup } from "@components/layout/RowGroup";
import { MatchPanel } from "@components/recalls/MatchPanel";
import { RecallBadges } from "@components/recalls/RecallBadges";
import { RecallRow } from "@components/recalls/RecallRow";
import type { StockMatch } from "@domain/recalls/recallMatch";

export function MatchCard({ match }: { match: StockMatch }) {
  return (
    <RowGroup>
      <RecallRow recall={match.recall} hasChevron>
        <RecallBadges recall={match.recall} />
      </RecallRow>
      <View style={styles.panel}>
        <MatchPanel match={match} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ panel: { padding: 14 } });
