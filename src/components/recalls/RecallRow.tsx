import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { countDaysBetween } from "@domain/date/calendarDate";
import { getPublicationDate, type RecallSummary } from "@domain/recalls/recall";
import { formatRecallName, formatRecallTitle } from "@domain/recalls/recallText";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";
import { formatRecallDate } from "@i18n/recallTexts";

import { RecallThumbnail } from "./RecallThumbnail";
import { ListRow } from "../layout/ListRow";

const MAX_BRAND_LENGTH = 40;
const MAX_DAY_COUNT_WITHOUT_YEAR = 180;

type RecallRowProps = Pick<
  ComponentProps<typeof ListRow>,
  "children" | "trailing" | "hasChevron"
> & {
  recall: RecallSummary;
};

function formatShortBrand(brand: string): string {
  const name = formatRecallName(brand);
  return name.length > MAX_BRAND_LENGTH ? `${name.slice(0, MAX_BRAND_LENGTH).trim()}…` : name;
}

/** A row that opens its recall. */
export function RecallRow({ recall, ...props }: RecallRowProps) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const today = useToday();
  const publicationDate = getPublicationDate(recall);
  const date =
    countDaysBetween(publicationDate, today) > MAX_DAY_COUNT_WITHOUT_YEAR
      ? formatRecallDate(formatters, publicationDate)
      : formatters.formatDatePattern(publicationDate, "d\u00a0MMM");
  return (
    <ListRow
      {...props}
      title={formatRecallTitle(recall)}
      subtitle={recall.brand ? `${formatShortBrand(recall.brand)} · ${date}` : date}
      leading={<RecallThumbnail recall={recall} size={48} />}
      onPress={() => navigation.navigate("RecallDetail", { recallId: recall.id })}
    />
  );
}
