import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@constants/theme";
import { MAX_NAME_LENGTH } from "@domain/input/fieldSchemas";

import { TextField } from "./TextField";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../media/Icon";

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        variant="plain"
        icon="close-circle"
        label={t("common.actions.clearSearch")}
        onPress={() => props.onChangeText("")}
      />
    </View>
  );

  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_NAME_LENGTH}
      leading={<Icon name="magnify" size={22} color="textSecondary" />}
      trailing={props.value ? clearButton : null}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.md } });
