import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { Column, Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { GRADE_TEXT_COLOR, type GradeScale } from "./gradeScales";

function GradeBar({ colors, grade }: GradeScale) {
  const theme = useTheme();
  return (
    <Row gap="xxs" style={styles.bar}>
      {colors.map((color, index) =>
        index === grade?.index ? (
          <View key={index} style={[styles.marker, { backgroundColor: color }]}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.symbol}>
              {grade.symbol}
            </Text>
          </View>
        ) : (
          <View
            key={index}
            style={[styles.step, { backgroundColor: grade ? color : theme.colors.outline }]}
          />
        ),
      )}
    </Row>
  );
}

type GradeTileProps = {
  scale: GradeScale;
  /** A full-width row instead of a third of one. */
  isWide: boolean;
  onPress: () => void;
};

export function GradeTile({ scale, isWide, onPress }: GradeTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`product.grades.${scale.id}.title`);
  const description = scale.grade?.description ?? t("product.grades.notRated");
  const titleText = (
    <Text variant="caption" color="textSecondary">
      {title}
    </Text>
  );
  const descriptionText = <Text variant="badge">{description}</Text>;

  return (
    <Touchable
      aria-label={[title, scale.grade?.symbol, description].filter(Boolean).join(", ")}
      accessibilityHint={t("product.grades.title")}
      onPress={() => onPress()}
      style={[styles.tile, !isWide && styles.narrowTile, { backgroundColor: colors.card }]}
    >
      {isWide ? (
        <Row isWrapping gap="sm">
          <Column style={styles.wideText}>
            {titleText}
            {descriptionText}
          </Column>
          <View style={styles.wideBar}>
            <GradeBar {...scale} />
          </View>
        </Row>
      ) : (
        <>
          {titleText}
          <GradeBar {...scale} />
          {descriptionText}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 6, paddingHorizontal: 10, paddingVertical: SPACING.md, borderRadius: RADII.card },
  narrowTile: { flex: 1 },
  wideText: { flexGrow: 1, maxWidth: "100%" },
  wideBar: { width: 112 },
  bar: { minHeight: 28 },
  step: { flex: 1, height: 6, borderRadius: RADII.round, opacity: 0.4 },
  marker: { minWidth: 28, alignItems: "center", padding: 3, borderRadius: SPACING.sm },
  symbol: { color: GRADE_TEXT_COLOR },
});
