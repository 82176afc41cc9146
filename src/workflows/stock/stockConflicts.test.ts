import { updateProfile } from "@db/repositories/profileRepository";
import { createTestSession, type TestSession } from "@test/helpers/createTestSession";
import { SAMPLE_BARCODES, seedProducts } from "@test/helpers/sampleData";
import { addTestStockItem } from "@test/helpers/stockFixtures";

import { dismissStockConflicts, readStockConflicts } from "./stockConflicts";

let session: TestSession;

async function listConflictBarcodes(): Promise<string[]> {
  return (await readStockConflicts(session.database)).map(({ product }) => product.barcode);
}

describe("after the bread's gluten conflict is dismissed", () => {
  beforeEach(async () => {
    session = await createTestSession({ profile: { allergens: ["gluten"] } });
    await seedProducts(session, ["wheatBread", "spaghetti"]);
    await addTestStockItem(session, { barcode: SAMPLE_BARCODES.wheatBread });
    await dismissStockConflicts(session.database, await readStockConflicts(session.database));
  });

  it("leaves out another pack of the bread", async () => {
    await addTestStockItem(session, { barcode: SAMPLE_BARCODES.wheatBread });

    expect(await listConflictBarcodes()).toEqual([]);
  });

  it("reports another product with gluten", async () => {
    await addTestStockItem(session, { barcode: SAMPLE_BARCODES.spaghetti });

    expect(await listConflictBarcodes()).toEqual([SAMPLE_BARCODES.spaghetti]);
  });

  it("reports the bread again for an allergen that is added to the profile", async () => {
    await updateProfile(session.database, { allergens: ["gluten", "soy"] });

    expect(await listConflictBarcodes()).toEqual([SAMPLE_BARCODES.wheatBread]);
  });
});
