import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ColorName } from "@constants/theme";
import type { Highlight, TextSegment } from "@domain/safety/highlightIngredients";

import { Button } from "../buttons/Button";
import { Text } from "../typography/Text";

const HIGHLIGHT_COLORS: Record<Highlight, ColorName> = {
  conflict: "danger",
  caution: "warning",
  allergen: "text",
};

const MAX_UNCOLLAPSED_LENGTH = 700;
const COLLAPSED_LINE_COUNT = 8;

export function HighlightedIngredients({ segments }: { segments: TextSegment[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const textLength = segments.reduce((length, { text }) => length + text.length, 0);
  const isCollapsible = textLength > MAX_UNCOLLAPSED_LENGTH;

  return (
    <>
      <Text
        variant="secondary"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {segments.map(({ text, highlight }, index) =>
          highlight ? (
            <Text key={index} variant="secondaryStrong" color={HIGHLIGHT_COLORS[highlight]}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
      {isCollapsible ? (
        <Button
          variant="plain"
          size="small"
          label={t(isExpanded ? "safety.ingredients.showLess" : "safety.ingredients.showAll")}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : null}
    </>
  );
}
