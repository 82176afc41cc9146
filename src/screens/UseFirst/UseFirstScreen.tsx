import sparkles from "@iconify-icons/fluent-emoji-flat/sparkles";
import { useTranslation } from "react-i18next";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { Screen } from "@components/layout/Screen";
import { ScrollContent } from "@components/layout/ScrollContent";
import { StackHeader } from "@components/layout/StackHeader";
import { StockList } from "@components/stock/StockList";
import { useProfile } from "@contexts/ProfileContext";
import type { StockFilter } from "@db/repositories/stockRepository";
import { addCalendarDays } from "@domain/date/calendarDate";
import { useToday } from "@hooks/useToday";
import type { RootScreenProps } from "@navigation/routes";

export function UseFirstScreen({ navigation, route }: RootScreenProps<"UseFirst">) {
  const { t } = useTranslation();
  const { warnDays } = useProfile();
  const today = useToday();
  const itemIds = route.params?.itemIds;
  const filter: StockFilter = itemIds
    ? { kind: "ids", ids: itemIds }
    : { kind: "due", lastDate: addCalendarDays(today, warnDays) };

  const emptyState = (
    <ScrollContent>
      <EmptyState
        illustration={sparkles}
        title={t("home.useFirst.emptyTitle")}
        message={t("home.useFirst.emptyMessage")}
      />
    </ScrollContent>
  );
  const footer = (
    <Button
      icon="pot-steam-outline"
      label={t("home.useFirst.findRecipe")}
      onPress={() => navigation.popTo("Tabs", { screen: "Recipes" })}
    />
  );

  return (
    <Screen header={<StackHeader title={t("home.useFirst.title")} />} footer={footer}>
      <StockList filter={filter} emptyState={emptyState} />
    </Screen>
  );
}
