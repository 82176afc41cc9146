import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@components/buttons/IconButton";
import { OfflineChip } from "@components/feedback/OfflineChip";
import { ChipSelect } from "@components/forms/ChipSelect";
import { SearchField } from "@components/forms/SearchField";
import { Column } from "@components/layout/Flex";
import { TabHeader } from "@components/layout/TabHeader";
import { SPACING } from "@constants/theme";
import type { RecallSyncState } from "@domain/recalls/recallSync";
import { RECALL_CATEGORIES } from "@domain/recalls/recallVocabulary";
import { useSyncTimeText } from "@hooks/recallFeedStatus";
import { useHasUnseenRecallsQuery, useMarkAllRecallsSeenMutation } from "@hooks/recalls";
import { selectRecallCategory, setRecallSearchText } from "@redux/recallFeedSlice";
import { useAppDispatch, useAppSelector } from "@redux/store";

export function RecallsHeader({ syncState }: { syncState: RecallSyncState | undefined }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const searchText = useAppSelector((state) => state.recallFeed.searchText);
  const syncTime = useSyncTimeText(syncState?.lastSyncedAt ?? null);
  const isSearching = searchText !== null;
  const actions = (
    <>
      <OfflineChip />
      {isSearching ? null : <MarkAllReadButton />}
      <IconButton
        icon={isSearching ? "close" : "magnify"}
        label={t(isSearching ? "recalls.feed.closeSearch" : "common.actions.search")}
        onPress={() => dispatch(setRecallSearchText(isSearching ? null : ""))}
      />
    </>
  );
  return (
    <Column style={styles.header}>
      <TabHeader
        title={t("common.tabs.Recalls")}
        subtitle={syncState && syncTime}
        actions={actions}
      />
      {isSearching ? (
        <View style={styles.search}>
          <SearchField
            autoFocus
            label={t("recalls.feed.search")}
            value={searchText}
            onChangeText={(text) => dispatch(setRecallSearchText(text))}
          />
        </View>
      ) : null}
      <CategoryChips />
    </Column>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation();
  const { data: hasUnseenRecalls } = useHasUnseenRecallsQuery();
  const { mutate: markAllSeen } = useMarkAllRecallsSeenMutation();
  if (!hasUnseenRecalls) return null;
  return (
    <IconButton icon="check-all" label={t("recalls.feed.markAllRead")} onPress={markAllSeen} />
  );
}

function CategoryChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedCategory = useAppSelector((state) => state.recallFeed.category);
  const options = [
    { value: "all" as const, label: t("recalls.feed.allCategories") },
    ...RECALL_CATEGORIES.map((value) => ({ value, label: t(`recalls.categories.${value}`) })),
  ];
  return (
    <ChipSelect
      isScrollable
      label={t("recalls.feed.categoryFilter")}
      options={options}
      value={selectedCategory ?? "all"}
      onChange={(value) => dispatch(selectRecallCategory(value === "all" ? null : value))}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
