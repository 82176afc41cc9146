import { useTranslation } from "react-i18next";

import { Row } from "@components/layout/Flex";
import { Icon, type IconName } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import type { ColorName } from "@constants/theme";
import type { RecallNotice } from "@domain/recalls/recall";
import type { RecallInstruction } from "@domain/recalls/recallVocabulary";

import { DetailCard, FrenchText } from "./DetailCard";

const INSTRUCTION_ICONS: Record<RecallInstruction, { name: IconName; color: ColorName }> = {
  stop_consuming: { name: "food-off-outline", color: "danger" },
  stop_using: { name: "hand-back-right-off-outline", color: "danger" },
  return_to_store: { name: "storefront-outline", color: "primary" },
  destroy: { name: "trash-can-outline", color: "primary" },
  contact_customer_service: { name: "headset", color: "primary" },
  contact_store: { name: "phone-outline", color: "primary" },
};

export function GuidanceCard({ notice }: { notice: RecallNotice }) {
  const { t } = useTranslation();
  const { instructions, otherInstructions } = notice;
  return (
    <DetailCard title={t("recalls.detail.guidance")} hasFrenchText={otherInstructions.length > 0}>
      {instructions.map((instruction) => (
        <Row key={instruction} gap="md">
          <Icon {...INSTRUCTION_ICONS[instruction]} size={22} />
          <Text>{t(`recalls.instructions.${instruction}`)}</Text>
        </Row>
      ))}
      {otherInstructions.length > 0 ? <FrenchText text={otherInstructions.join("\n")} /> : null}
      {instructions.length + otherInstructions.length === 0 ? (
        <Text variant="secondary">{t("recalls.detail.noGuidance")}</Text>
      ) : null}
    </DetailCard>
  );
}
