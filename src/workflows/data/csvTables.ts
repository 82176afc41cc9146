import type { Executor } from "@db/Database";
import {
  listExportSource,
  priceExportSource,
  stockExportSource,
  storeExportSource,
  type ExportSource,
} from "@db/repositories/exportRepository";
import {
  formatBarcodeCell,
  formatCentsCell,
  formatDecimalCell,
  formatTextCell,
} from "@domain/csv/csv";
import { toCalendarDate } from "@domain/date/calendarDate";
import type { Profile } from "@domain/profile/profile";
import type { data } from "@i18n/en/data";
import { i18n } from "@i18n/i18n";

export const CSV_TABLE_NAMES = ["stock", "lists", "prices", "stores"] as const;
export type CsvTableName = (typeof CSV_TABLE_NAMES)[number];

/** A source whose rows are cells. */
export type CsvTable = ExportSource<string[]> & { header: string[] };

type Columns<Item> = Partial<Record<keyof typeof data.csv.columns, (item: Item) => string>>;

/** The columns of each file, with headers and values in the profile's language. */
export function createCsvTables({ language, currency }: Profile): Record<CsvTableName, CsvTable> {
  const t = i18n.getFixedT(language);
  // Translating is slow enough to matter once a cell, so each set of labels is read once.
  const labels = {
    columns: t("data.csv.columns", { returnObjects: true }),
    dateTypes: t("data.csv.dateTypes", { returnObjects: true }),
    categories: t("common.categories", { returnObjects: true }),
    locations: t("common.locations", { returnObjects: true }),
    units: t("common.units", { returnObjects: true }),
    flags: t("data.csv.flags", { returnObjects: true }),
  };
  const formatFlagCell = (isSet: boolean) => (isSet ? labels.flags.yes : labels.flags.no);

  function defineTable<Item>(source: ExportSource<Item>, columns: Columns<Item>): CsvTable {
    const columnNames = Object.keys(columns) as (keyof Columns<Item>)[];
    const cellFormatters = Object.values(columns);
    return {
      header: columnNames.map((name) => labels.columns[name]),
      countRows: source.countRows,
      async getPage(executor: Executor, afterRowId: number) {
        const { rows, lastRowId } = await source.getPage(executor, afterRowId);
        return { rows: rows.map((row) => cellFormatters.map((format) => format(row))), lastRowId };
      },
    };
  }

  return {
    stock: defineTable(stockExportSource, {
      name: (item) => formatTextCell(item.name),
      brand: (item) => formatTextCell(item.brand),
      barcode: (item) => formatBarcodeCell(item.barcode),
      quantity: (item) => formatDecimalCell(item.quantity, language),
      unit: (item) => labels.units[item.unit],
      location: (item) => labels.locations[item.location],
      category: (item) => labels.categories[item.category],
      expiryDate: (item) => item.expiryDate ?? "",
      dateType: (item) => (item.expiryDate ? labels.dateTypes[item.dateType] : ""),
      estimated: (item) => (item.expiryDate ? formatFlagCell(item.isDateEstimated) : ""),
      opened: (item) => formatFlagCell(item.openedDate !== null),
      useWithinDate: (item) => item.useWithinDate ?? "",
      lot: (item) => formatTextCell(item.lot),
      addedDate: (item) => toCalendarDate(new Date(item.addedAt)),
    }),
    lists: defineTable(listExportSource, {
      list: (row) => formatTextCell(row.list_name),
      name: (row) => formatTextCell(row.name),
      barcode: (row) => formatBarcodeCell(row.barcode),
      category: (row) => labels.categories[row.category],
      quantity: (row) => formatDecimalCell(row.quantity, language),
      unit: (row) => labels.units[row.unit],
      estimatedPrice: (row) => formatCentsCell(row.est_unit_price_cents, language),
      currency: () => currency,
      ticked: (row) => formatFlagCell(row.is_ticked),
    }),
    prices: defineTable(priceExportSource, {
      name: (row) => formatTextCell(row.name),
      barcode: (row) => formatBarcodeCell(row.barcode),
      store: (row) => formatTextCell(row.store_name),
      price: (row) => formatCentsCell(row.price_cents, language),
      currency: () => currency,
      unit: (row) => labels.units[row.price_unit],
      date: (row) => row.date,
    }),
    stores: defineTable(storeExportSource, {
      name: (row) => formatTextCell(row.name),
      favourite: (row) => formatFlagCell(row.is_favourite),
    }),
  };
}
