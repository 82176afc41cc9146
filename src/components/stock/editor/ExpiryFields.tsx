import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@constants/theme";
import { addCalendarDays, type CalendarDate } from "@domain/date/calendarDate";
import { approximateDuration } from "@domain/expiry/expiryState";
import { useToday } from "@hooks/useToday";

import type { StockForm } from "./useStockForm";
import { Chip } from "../../buttons/Chip";
import { ChipGroup } from "../../buttons/ChipGroup";
import { DateField } from "../../forms/DateField";
import { Card } from "../../layout/Card";

const PRESET_DAY_COUNTS = {
  fridge: [3, 7, 14],
  freezer: [90, 180, 365],
  pantry: [7, 30, 365],
};

export function ExpiryFields({ form: { draft, applyChoices } }: { form: StockForm }) {
  const { t } = useTranslation();
  const today = useToday();
  const { expiryDate, dateType, isDateEstimated, location } = draft;

  const presets = PRESET_DAY_COUNTS[location].map((dayCount) => {
    const { unit, count } = approximateDuration(dayCount);
    return {
      label: t(`stock.duration.${unit}`, { count }),
      date: addCalendarDays(today, dayCount),
    };
  });
  const setDate = (date: CalendarDate | null) =>
    applyChoices({ expiryDate: date, acceptsFreezerDate: false });

  return (
    <Card padding="none">
      <DateField
        label={t(`stock.dateTypes.${dateType}`)}
        description={expiryDate && isDateEstimated ? t("stock.editor.estimated") : null}
        value={expiryDate}
        onChange={setDate}
      />
      <View style={styles.presets}>
        <ChipGroup role="radiogroup" label={t("common.fields.date")}>
          {[...presets, { label: t("stock.editor.noDate"), date: null }].map(({ label, date }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={date === expiryDate}
              onPress={() => setDate(date)}
            />
          ))}
        </ChipGroup>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ presets: { paddingHorizontal: 14, paddingBottom: SPACING.md } });
