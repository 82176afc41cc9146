import { buildPreview } from "./buildPreview";

export default async function setUp(): Promise<void> {
  buildPreview();
}
