import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { SafetyVerdict } from "@domain/safety/verdict";

import { VerdictCard } from "./VerdictCard";
import { Button } from "../buttons/Button";

type SafetyBannerProps = { verdict: SafetyVerdict; hasOpenRecall: boolean };

function ProfileLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="plain"
      size="small"
      icon="shield-plus-outline"
      label={t("safety.setUpProfile")}
      onPress={() => navigation.navigate("Settings", { screen: "DietarySettings" })}
    />
  );
}

/** States and announces a verdict. It is never green with an empty profile or an open recall. */
export function SafetyBanner({ verdict, hasOpenRecall }: SafetyBannerProps) {
  if (verdict.isProfileEmpty) return <ProfileLink />;
  if (verdict.status === "no_conflict" && hasOpenRecall) return null;
  return <VerdictCard verdict={verdict} />;
}
