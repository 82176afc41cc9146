import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { CategorizedList } from "@components/lists/CategorizedList";
import { ListItemSheet } from "@components/lists/ListItemSheet";
import { ListMenuButton } from "@components/lists/ListMenuButton";
import { QuickAddBar } from "@components/lists/QuickAddBar";
import type { ListContent } from "@domain/shopping/listEntry";

import { ListEntryRow } from "./components/ListEntryRow";
import { ListEstimate } from "./components/ListEstimate";
import { StartShoppingButton } from "./components/StartShoppingButton";
import { ListDetailEmpty } from "./ListDetailEmpty";

export function ListDetailContent({ content: { list, entries } }: { content: ListContent }) {
  const navigation = useNavigation();
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const [addedItemId, setAddedItemId] = useState<string | null>(null);
  const [wasEmptyAtFirst] = useState(entries.length === 0);
  const editedEntry = entries.find((entry) => entry.id === editedItemId);

  const menuButton = (
    <ListMenuButton
      variant="card"
      list={list}
      itemCount={entries.length}
      onDeleted={() => navigation.goBack()}
    />
  );

  return (
    <Screen
      header={<StackHeader title={list.name} actions={menuButton} />}
      footer={
        <>
          <QuickAddBar listId={list.id} autoFocus={wasEmptyAtFirst} onAdded={setAddedItemId} />
          <StartShoppingButton listId={list.id} />
        </>
      }
    >
      {entries.length === 0 ? (
        <ListDetailEmpty />
      ) : (
        <CategorizedList
          entries={entries}
          revealedItemId={addedItemId}
          header={<ListEstimate entries={entries} />}
          renderEntry={(entry) => <ListEntryRow entry={entry} onEdit={setEditedItemId} />}
        />
      )}
      {editedEntry ? (
        <ListItemSheet entry={editedEntry} onClose={() => setEditedItemId(null)} />
      ) : null}
    </Screen>
  );
}
