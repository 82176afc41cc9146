export type Store = { id: string; name: string; isFavourite: boolean };

export type StoreSummary = Store & { priceCount: number };
