import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { match, P } from "ts-pattern";

import { Button } from "@components/buttons/Button";
import { ErrorState } from "@components/feedback/ErrorState";
import { ListSkeleton } from "@components/feedback/Skeleton";
import { SearchField } from "@components/forms/SearchField";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { PriceSheet } from "@components/prices/PriceSheet";
import { SPACING } from "@constants/theme";
import { usePriceIndexQuery } from "@hooks/prices";

import { PriceIndexContent } from "./PriceIndexContent";
import { PriceIndexEmpty } from "./PriceIndexEmpty";

export function PriceIndexScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [isRecording, setIsRecording] = useState(false);
  const { data, isError, refetch, loadNextPage } = usePriceIndexQuery(searchText.trim());
  // Stays true once the user has searched, so that clearing a search never unmounts its field.
  const [hasSearched, setHasSearched] = useState(false);
  if (searchText !== "" && !hasSearched) setHasSearched(true);
  const hasNoPrices = data?.length === 0 && !hasSearched;

  return (
    <Screen
      header={<StackHeader title={t("prices.title")} />}
      footer={
        <Button
          icon="tag-outline"
          label={t("prices.record")}
          onPress={() => setIsRecording(true)}
        />
      }
    >
      {hasNoPrices ? null : (
        <View style={styles.search}>
          <SearchField
            label={t("prices.index.search")}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {match({ data, isError })
        .with({ isError: true }, () => <ErrorState onRetry={refetch} />)
        .with({ data: [] }, () => <PriceIndexEmpty searchText={searchText.trim()} />)
        .with({ data: P.nonNullable }, ({ data: entries }) => (
          <PriceIndexContent entries={entries} onEndReached={loadNextPage} />
        ))
        .otherwise(() => (
          <ListSkeleton />
        ))}
      {isRecording ? <PriceSheet onClose={() => setIsRecording(false)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
