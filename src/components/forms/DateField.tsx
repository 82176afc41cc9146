import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";

import { SPACING } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { useServices } from "@contexts/ServicesContext";
import { useTheme } from "@contexts/ThemeContext";
import type { CalendarDate } from "@domain/date/calendarDate";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import { Chip } from "../buttons/Chip";
import { Column, Row } from "../layout/Flex";
import { Text } from "../typography/Text";

type DateFieldProps = {
  label: string;
  description?: string | null;
  value: CalendarDate | null;
  maximumDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
};

/** A row for a `RowGroup`: a label, and a chip that opens the system's date picker. */
export function DateField({ label, description, value, maximumDate, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { colors, scheme } = useTheme();
  const { language } = useProfile();
  const { formatWeekdayDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateLabel = value ? formatWeekdayDate(value, today) : t("common.fields.chooseDate");

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: CalendarDate) {
    // The iOS calendar also reports each turn of its month and year wheels, so it stays open.
    if (Platform.OS !== "ios") setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <Column gap="sm" style={styles.container}>
      <Row isWrapping justify="space-between" gap="xs">
        <Column style={styles.text}>
          <Text variant="bodyStrong">{label}</Text>
          {description ? (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </Column>
        <Chip
          icon="calendar-blank-outline"
          label={dateLabel}
          accessibilityLabel={`${label}, ${dateLabel}`}
          trailingIcon={isPickerOpen ? "chevron-up" : undefined}
          onPress={togglePicker}
        />
      </Row>
      {isPickerOpen ? (
        <DatePicker
          label={label}
          value={value ?? today}
          maximumDate={maximumDate}
          language={language}
          colorScheme={scheme}
          accentColor={colors.primary}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
  text: { flexGrow: 1, flexBasis: 150 },
});
