import { ListPlaceholder } from "@components/lists/ListPlaceholder";
import { useListState } from "@hooks/useListState";
import type { RootScreenProps } from "@navigation/routes";

import { ListDetailContent } from "./ListDetailContent";

export function ListDetailScreen({ route }: RootScreenProps<"ListDetail">) {
  const state = useListState(route.params.listId);
  if (state.status !== "ready") return <ListPlaceholder state={state} exit="back" />;
  return <ListDetailContent content={state.content} />;
}
