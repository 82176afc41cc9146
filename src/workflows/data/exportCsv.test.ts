import { unzipSync } from "fflate";

import { createTestSession } from "@test/helpers/createTestSession";
import { getExportedFile, ignoreProgress, parseCsv } from "@test/helpers/dataFixtures";
import { createTestList, createTestStore, recordTestPrice } from "@test/helpers/shoppingFixtures";
import { addTestStockItem } from "@test/helpers/stockFixtures";

import { exportCsvArchive, exportCsvFile } from "./exportCsv";

async function exportBytes(session, name) {
  return getExportedFile(session, await exportCsvFile(session, name, ignoreProgress)).bytes;
}

async function exportStockItem(overrides, language = "en") {
  const session = await createTestSession({ profile: { language } });
  await addTestStockItem(session, overrides);
  const [row] = parseCsv(await exportBytes(session, "stock"), language === "en" ? "," : ";");
  return row;
}

describe.each([
  ["en", "Name"],
  ["fr", "Nom"],
  ["es", "Nombre"],
])("in %s", (language, nameHeader) => {
  it.each(['Tomme "fermière"', "Salt, pepper; oil", "Two\nlines", "Œufs à gogo 🥚"])(
    "round-trips the name %j",
    async (name) => {
      expect((await exportStockItem({ name }, language))[nameHeader]).toBe(name);
    },
  );
});

it.each(["=1+1", "+33", "-2", "@SUM(A1)", "=1+1\nnext", "007", "1/2"])(
  "keeps the name %j as text",
  async (name) => {
    expect((await exportStockItem({ name })).Name).toBe(`'${name}`);
  },
);

it("writes a barcode as text, with its leading zeros", async () => {
  expect((await exportStockItem({ barcode: "0042563008123" })).Barcode).toBe("0-042563-008123");
});

it("writes decimal commas in French", async () => {
  expect((await exportStockItem({ quantity: "1.25", unit: "kg" }, "fr")).Quantité).toBe("1,25");
});

it("writes a byte order mark and the header of an empty table", async () => {
  const bytes = await exportBytes(await createTestSession(), "stores");

  expect(Buffer.from(bytes).toString()).toBe("\uFEFFName,Favourite\r\n");
});

it("writes every row of a table longer than one page", async () => {
  const session = await createTestSession();
  const names = Array.from({ length: 230 }, (_, index) => `Store ${index}`);
  for (const name of names) await createTestStore(session, name);

  expect(parseCsv(await exportBytes(session, "stores")).map((row) => row.Name)).toEqual(names);
});

it("writes a list item with its price and tick", async () => {
  const session = await createTestSession();
  await createTestList(session, [{ name: "Lemons", priceCents: 45, isTicked: true }]);

  expect(parseCsv(await exportBytes(session, "lists"))).toMatchObject([
    { Name: "Lemons", "Estimated price per piece or kg or litre": "0.45", Ticked: "Yes" },
  ]);
});

it("writes a price with its store and date", async () => {
  const session = await createTestSession();
  await recordTestPrice(session, { name: "Rice", storeName: "Marché Bleu", priceCents: 210 });

  expect(parseCsv(await exportBytes(session, "prices"))).toMatchObject([
    { Name: "Rice", Store: "Marché Bleu", Price: "2.10", Currency: "EUR", Date: "2027-01-04" },
  ]);
});

it("puts the four files in one archive", async () => {
  const session = await createTestSession();
  await addTestStockItem(session);

  const archive = getExportedFile(session, await exportCsvArchive(session, ignoreProgress));

  expect(unzipSync(archive.bytes)).toEqual({
    "cellier-stock-2027-01-11.csv": await exportBytes(session, "stock"),
    "cellier-lists-2027-01-11.csv": await exportBytes(session, "lists"),
    "cellier-prices-2027-01-11.csv": await exportBytes(session, "prices"),
    "cellier-stores-2027-01-11.csv": await exportBytes(session, "stores"),
  });
});
