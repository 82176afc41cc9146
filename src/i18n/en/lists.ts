export const lists = { defaultName: "Groceries" };
