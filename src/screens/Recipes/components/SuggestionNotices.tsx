import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Notice } from "@components/feedback/Notice";
import { Column } from "@components/layout/Flex";
import { RecipeNote } from "@components/recipes/RecipeNote";
import { SPACING } from "@constants/theme";
import type { RecipeSuggestions } from "@workflows/recipes/suggestRecipes";

/** At full size, the notes would push the first recipe off a small screen. */
const MAX_NOTE_FONT_SCALE = 1.3;

type SuggestionNoticesProps = {
  suggestions: RecipeSuggestions;
  /** A search or a filter is active. */
  isNarrowed: boolean;
  onRetry: () => void;
};

export function SuggestionNotices({ suggestions, isNarrowed, onRetry }: SuggestionNoticesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { matches, hiddenCount, isCached } = suggestions;
  const suggestsScanning = !isNarrowed && matches.every(({ usedIds }) => usedIds.length === 0);
  const isTranslated = matches.some(({ recipe }) => recipe.language !== "en");
  if (!isCached && !suggestsScanning && hiddenCount === 0 && !isTranslated) return null;

  return (
    <Column gap="sm" style={styles.notices}>
      {isCached ? (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          title={t("recipes.cached.title")}
          message={t("recipes.cached.message")}
          onPress={onRetry}
        />
      ) : null}
      {suggestsScanning ? (
        <Notice
          tone="primary"
          icon="barcode-scan"
          title={t("recipes.noStock.title")}
          message={t("recipes.noStock.message")}
          onPress={() => navigation.navigate("Scanner")}
        />
      ) : null}
      {hiddenCount > 0 ? (
        <RecipeNote
          icon="eye-off-outline"
          text={t("recipes.hidden", { count: hiddenCount })}
          maxFontSizeMultiplier={MAX_NOTE_FONT_SCALE}
        />
      ) : null}
      {isTranslated ? (
        <RecipeNote
          icon="translate"
          text={t("recipes.machineTranslated")}
          maxFontSizeMultiplier={MAX_NOTE_FONT_SCALE}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { paddingBottom: SPACING.md } });
