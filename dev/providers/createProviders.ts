import type { Clock } from "@services/clock/Clock";

import { createOpenFoodFactsStandIn } from "./openFoodFactsStandIn";
import { createRappelConsoStandIn } from "./rappelConsoStandIn";

export function createProviders(clock: Clock) {
  return {
    openFoodFacts: createOpenFoodFactsStandIn(clock),
    rappelConso: createRappelConsoStandIn(clock),
  };
}
