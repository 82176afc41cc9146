import basket from "@iconify-icons/fluent-emoji-flat/basket";
import hourglass from "@iconify-icons/fluent-emoji-flat/hourglass-done";
import seedling from "@iconify-icons/fluent-emoji-flat/seedling";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Card } from "@components/layout/Card";
import { Column } from "@components/layout/Flex";
import { ListRow } from "@components/layout/ListRow";
import { RowGroup } from "@components/layout/RowGroup";
import { SectionHeader } from "@components/layout/SectionHeader";
import { HeroIllustration } from "@components/media/HeroIllustration";
import { Thumbnail } from "@components/media/Thumbnail";
import { StockRowGroup } from "@components/stock/StockRowGroup";
import { Text } from "@components/typography/Text";
import { getDueDate } from "@domain/expiry/expiryState";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";
import type { HomeSummary } from "@workflows/stock/readHomeSummary";

function NothingDueCard({ summary: { activeCount, nextItem } }: { summary: HomeSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const nextDate = nextItem && getDueDate(nextItem);

  function getMessage() {
    if (activeCount === 0) return t("home.nothingDue.emptyStock");
    if (!nextDate) return t("home.nothingDue.noDates");
    return t("home.nothingDue.next", { name: nextItem.name, date: formatDate(nextDate, today) });
  }

  return (
    <Card padding="xl" gap="lg">
      <HeroIllustration illustration={activeCount === 0 ? basket : seedling} />
      <Column gap="xs">
        <Text role="heading" variant="section" align="center">
          {t("home.nothingDue.title")}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {getMessage()}
        </Text>
      </Column>
    </Card>
  );
}

export function UseFirstSection({ summary }: { summary: HomeSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { soonEntries, expiredCount } = summary;
  if (soonEntries.length === 0 && expiredCount === 0) return <NothingDueCard summary={summary} />;

  return (
    <>
      <SectionHeader
        title={t("home.useFirst.title")}
        action={{
          label: t("common.actions.seeAll"),
          onPress: () => navigation.navigate("UseFirst"),
        }}
      />
      {soonEntries.length > 0 ? <StockRowGroup entries={soonEntries} /> : null}
      {expiredCount > 0 ? (
        <RowGroup>
          <ListRow
            title={t("home.overdue.title", { count: expiredCount })}
            subtitle={t("home.overdue.message")}
            leading={<Thumbnail illustration={hourglass} background="dangerTint" />}
            hasChevron
            onPress={() => navigation.navigate("OverdueReview")}
          />
        </RowGroup>
      ) : null}
    </>
  );
}
