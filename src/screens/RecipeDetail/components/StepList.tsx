import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@components/layout/Card";
import { Column, Row } from "@components/layout/Flex";
import { RecipeNote } from "@components/recipes/RecipeNote";
import { Text } from "@components/typography/Text";
import { RADII } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { useTheme } from "@contexts/ThemeContext";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";
import type { TranslatedSteps } from "@workflows/recipes/findRecipeDetail";

export function StepList({ steps }: { steps: TranslatedSteps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language } = useProfile();
  const Step = useIsCompactLayout() ? Column : Row;
  return (
    <Card gap="lg">
      {steps.language === language ? null : (
        <RecipeNote icon="translate-off" text={t("recipes.detail.untranslated")} />
      )}
      {steps.texts.map((text, index) => (
        <Step key={index} gap="sm" align="flex-start">
          <View aria-hidden style={[styles.number, { backgroundColor: colors.primaryTint }]}>
            <Text variant="secondaryStrong" color="primary" maxFontSizeMultiplier={1.3}>
              {index + 1}
            </Text>
          </View>
          <Text
            accessibilityLabel={t("recipes.detail.step", { number: index + 1, text })}
            style={styles.text}
          >
            {text}
          </Text>
        </Step>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
  },
  // Steps are read at arm's length.
  text: { fontSize: 17, lineHeight: 25 },
});
