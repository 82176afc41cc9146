import { useNavigation } from "@react-navigation/native";
import type { ComponentProps } from "react";

import { getPublicationDate, type RecallSummary } from "@domain/recalls/recall";
import { formatRecallName, formatRecallTitle } from "@domain/recalls/recallText";
import { useFormatters } from "@hooks/useFormatters";
import { useToday } from "@hooks/useToday";

import { RecallThumbnail } from "./RecallThumbnail";
import { ListRow } from "../layout/ListRow";

const MAX_BRAND_LENGTH = 40;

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
  const { formatDate } = useFormatters();
  const today = useToday();
  const date = formatDate(getPublicationDate(recall), today);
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
