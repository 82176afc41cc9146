import type { Clock } from "@services/clock/Clock";

import type { ProviderStandIn } from "./ProviderStandIn";

export function createRappelConsoStandIn(_clock: Clock): ProviderStandIn {
  return { handleRequest: () => null };
}
