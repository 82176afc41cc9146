import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard, StyleSheet, View, type TextInput } from "react-native";

import { SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { MAX_NAME_LENGTH } from "@domain/input/fieldSchemas";
import type { ProductReference } from "@domain/prices/productKey";
import { parseQuickAddText } from "@domain/shopping/parseQuickAddText";
import { createQuickAddFieldSchema } from "@domain/shopping/quickAddFieldSchema";
import { useAddListItemMutation, useListItemSuggestionsQuery } from "@hooks/listItems";
import { useFormatters } from "@hooks/useFormatters";
import type { ListItemRequest } from "@workflows/shopping/addListItems";

import { Chip } from "../buttons/Chip";
import { ChipGroup } from "../buttons/ChipGroup";
import { IconButton } from "../buttons/IconButton";
import { triggerHaptic } from "../feedback/haptics";
import { TextField } from "../forms/TextField";
import { Column, Row } from "../layout/Flex";

type QuickAddBarProps = {
  listId: string;
  autoFocus: boolean;
  /** A control before the field. */
  leading?: ReactNode;
  onAdded: (itemId: string) => void;
};

/** For a screen's footer: a field that stays focused between items, under its suggestions. */
export function QuickAddBar({ listId, autoFocus, leading, onAdded }: QuickAddBarProps) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { formatQuantity } = useFormatters();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const { mutate: addItem } = useAddListItemMutation(listId);

  const { name: typedName, amount } = parseQuickAddText(text.slice(0, MAX_NAME_LENGTH), language);
  const { data: suggestions = [] } = useListItemSuggestionsQuery(listId, typedName);
  const amountLabel = amount ? ` · ${formatQuantity(amount.quantity, amount.unit)}` : "";

  // The field is cleared at once, so that the next item can be typed while this one is written.
  function sendRequest(request: ListItemRequest) {
    setText("");
    setError(undefined);
    addItem(request, {
      onSuccess: ({ list, items }) => {
        triggerHaptic("selection");
        AccessibilityInfo.announceForAccessibility(
          t("lists.added.named", { name: request.name, list: list.name }),
        );
        for (const item of items) onAdded(item.id);
      },
      onError: () => setText((currentText) => currentText || text),
    });
  }

  /** `suggestion` replaces the typed name and keeps the typed amount. */
  function submitText(suggestion?: ProductReference) {
    if (suggestion && typedName === "" && !amount) return sendRequest(suggestion);
    inputRef.current?.focus();
    if (text.trim() === "") return;
    const result = createQuickAddFieldSchema(language).safeParse(text);
    if (!result.success) return setError(result.error.issues[0]?.message);
    sendRequest({ name: result.data.name, ...result.data.amount, ...suggestion });
  }

  return (
    <Column gap="xs">
      {suggestions.length > 0 ? (
        <View style={styles.suggestions}>
          <ChipGroup
            isScrollable
            label={t(typedName ? "lists.quickAdd.suggestions" : "lists.quickAdd.recent")}
          >
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.name}
                icon="plus"
                label={suggestion.name + amountLabel}
                accessibilityLabel={t("lists.quickAdd.addNamed", {
                  name: suggestion.name + amountLabel,
                })}
                onPress={() => submitText(suggestion)}
              />
            ))}
          </ChipGroup>
        </View>
      ) : null}
      <Row gap="sm">
        {leading}
        <Column isFlexible>
          <TextField
            ref={inputRef}
            isLabelHidden
            label={t("lists.quickAdd.label")}
            placeholder={t("lists.quickAdd.label")}
            value={text}
            error={error}
            autoFocus={autoFocus}
            maxFontSizeMultiplier={1.5}
            returnKeyType="done"
            submitBehavior="submit"
            // react-native-web knows only the older prop.
            blurOnSubmit={false}
            onChangeText={(newText) => {
              setText(newText);
              setError(undefined);
            }}
            // The return key on a blank field is the only way to close the keyboard on iOS.
            onSubmitEditing={() => (text.trim() ? submitText() : Keyboard.dismiss())}
            trailing={
              <View style={styles.addButton}>
                <IconButton
                  variant={text.trim() ? "primary" : "plain"}
                  icon="plus"
                  label={t("common.actions.add")}
                  onPress={() => submitText()}
                />
              </View>
            }
          />
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  addButton: { marginRight: -SPACING.md },
});
