import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { useServices } from "@contexts/ServicesContext";
import { useTheme } from "@contexts/ThemeContext";

import { Column, Row } from "../layout/Flex";
import { Thumbnail } from "../media/Thumbnail";
import { Text } from "../typography/Text";

/** The one ad slot. It is empty until the user has answered the consent form. */
export function AdSlot() {
  const { t } = useTranslation();
  const { ads } = useServices();
  const { colors } = useTheme();
  const { adConsent, language } = useProfile();
  if (adConsent === "unknown") return null;

  const { illustration, texts } = ads.showBanner(adConsent === "personalised");
  return (
    <Row accessible gap="md" style={[styles.banner, { borderColor: colors.border }]}>
      <Thumbnail illustration={illustration} />
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {t("ads.label")}
        </Text>
        <Text variant="secondaryStrong">{texts[language].title}</Text>
        <Text variant="secondary" color="textSecondary">
          {texts[language].message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderWidth: 1, borderRadius: RADII.card },
});
