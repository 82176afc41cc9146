import { useState } from "react";

import { ListPlaceholder } from "@components/lists/ListPlaceholder";
import { useKeepAwake } from "@hooks/useKeepAwake";
import { useListState } from "@hooks/useListState";
import type { RootScreenProps } from "@navigation/routes";

import { ShoppingChecklist } from "./ShoppingChecklist";
import { ShoppingScanner } from "./ShoppingScanner";

export function ShoppingScreen({ route }: RootScreenProps<"Shopping">) {
  const state = useListState(route.params.listId);
  const [isScanning, setIsScanning] = useState(false);
  useKeepAwake();

  if (state.status !== "ready") return <ListPlaceholder state={state} exit="close" />;
  return isScanning ? (
    <ShoppingScanner content={state.content} onClose={() => setIsScanning(false)} />
  ) : (
    <ShoppingChecklist content={state.content} onScan={() => setIsScanning(true)} />
  );
}
