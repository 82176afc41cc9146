import { z } from "zod";

/** SQLite stores booleans as 0 and 1. */
export const booleanColumnSchema = z.literal([0, 1]).transform((value) => value === 1);

/** A TEXT column that holds JSON of the given shape. Invalid JSON is a validation issue. */
export function createJsonColumnSchema<Schema extends z.ZodType>(schema: Schema) {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue({ code: "custom", message: "Column value is not valid JSON" });
        return z.NEVER;
      }
    })
    .pipe(schema as z.ZodType<z.output<Schema>>);
}
