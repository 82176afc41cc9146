import type { ProductReference } from "./productKey";
import type { CalendarDate } from "../date/calendarDate";
import type { UnitPrice } from "../money/money";

export type PriceEntry = UnitPrice & { storeId: string; date: CalendarDate };

export type PriceRecord = PriceEntry & { id: string; storeName: string };

export type PricedProduct = ProductReference & { productKey: string };
