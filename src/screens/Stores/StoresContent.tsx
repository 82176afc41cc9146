import { RowGroup } from "@components/layout/RowGroup";
import { ScrollContent } from "@components/layout/ScrollContent";
import type { StoreSummary } from "@domain/prices/store";

import { StoreRow } from "./components/StoreRow";

type StoresContentProps = { stores: StoreSummary[]; onEdit: (store: StoreSummary) => void };

export function StoresContent({ stores, onEdit }: StoresContentProps) {
  return (
    <ScrollContent>
      <RowGroup>
        {stores.map((store) => (
          <StoreRow key={store.id} store={store} onPress={() => onEdit(store)} />
        ))}
      </RowGroup>
    </ScrollContent>
  );
}
