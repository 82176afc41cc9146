import { parseArgs } from "node:util";

import { z } from "zod";

import { LANGUAGES } from "@data/vocabulary";

const optionsSchema = z.object({
  language: z.enum(LANGUAGES).default("en"),
  theme: z.enum(["light", "dark"]).default("light"),
  size: z
    .string()
    .regex(/^\d+x\d+$/, "Expected WIDTHxHEIGHT")
    .default("390x844"),
  "text-scale": z.coerce.number().min(0.5).max(3).default(1),
  axe: z.boolean().default(false),
});

export type ScreenshotOptions = ReturnType<typeof parseScreenshotOptions>;

export function parseScreenshotOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: "string" },
      theme: { type: "string" },
      size: { type: "string" },
      "text-scale": { type: "string" },
      axe: { type: "boolean" },
    },
  });
  const { language, theme, size, "text-scale": textScale, axe } = optionsSchema.parse(values);
  const [width, height] = size.split("x").map(Number) as [number, number];
  return {
    /** Prefixes of `feature/scenario`. */
    filters: positionals,
    variantName: [language, theme, size, ...(textScale === 1 ? [] : [`text${textScale}`])].join(
      "-",
    ),
    shouldCheckAccessibility: axe,
    preview: { language, theme, textScale, viewport: { width, height } },
  };
}
