import { useState } from "react";
import { match } from "ts-pattern";

import { useHardwareBack } from "@hooks/useHardwareBack";

import { ConsentStep } from "./ConsentStep";
import { DietStep } from "./DietStep";
import { WelcomeStep } from "./WelcomeStep";

export function FirstRunScreen() {
  const [step, setStep] = useState<"welcome" | "consent" | "diet">("welcome");
  const goBack = () => setStep(step === "diet" ? "consent" : "welcome");
  useHardwareBack(goBack, step !== "welcome");

  return match(step)
    .with("welcome", () => <WelcomeStep onContinue={() => setStep("consent")} />)
    .with("consent", () => <ConsentStep onBack={goBack} onContinue={() => setStep("diet")} />)
    .with("diet", () => <DietStep onBack={goBack} />)
    .exhaustive();
}
