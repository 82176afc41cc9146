import { useProfile } from "@contexts/ProfileContext";
import { getSafetyVerdict } from "@domain/safety/verdict";
import type { ListEntry } from "@domain/shopping/listEntry";

import { Row } from "../layout/Flex";
import { RecallBadge } from "../recalls/RecallBadge";
import { SafetyBadge } from "../safety/SafetyBadge";

/** The recall and safety badges of an item that has a barcode. */
export function EntryWarnings({ entry }: { entry: ListEntry }) {
  const profile = useProfile();
  if (entry.barcode === null) return null;
  return (
    <Row isWrapping gap="xs">
      <RecallBadge kind={entry.recallKind} />
      <SafetyBadge verdict={getSafetyVerdict(entry.product?.analysis ?? null, profile)} />
    </Row>
  );
}
