import Decimal from "decimal.js";

export type DecimalInput =
  { status: "valid"; value: Decimal } | { status: "empty" | "malformed" | "ambiguous" };

const SPACES = /\s/g;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED_NUMBER = /^\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const COMMA_GROUPED_NUMBER = /^\d{1,3}(,\d{3})+\.\d+$/;
const POINT_GROUPED_NUMBER = /^\d{1,3}(\.\d{3})+,\d+$/;
/** "1,234" is 1234 to an English reader and 1.234 to a French one. "0,250" has one reading. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

function removeGrouping(text: string): string {
  if (SPACE_GROUPED_NUMBER.test(text)) return text.replace(SPACES, "");
  if (COMMA_GROUPED_NUMBER.test(text)) return text.replaceAll(",", "");
  if (POINT_GROUPED_NUMBER.test(text)) return text.replaceAll(".", "");
  return text;
}

/**
 * Reads a typed number with a decimal comma or point and optional digit grouping.
 * `decimalSeparator`, when given, resolves the otherwise ambiguous form "1,234" if it is the
 * separator that the text uses.
 */
export function parseDecimalInput(text: string, decimalSeparator?: "." | ","): DecimalInput {
  const number = removeGrouping(text.trim());
  if (number === "") return { status: "empty" };
  if (!PLAIN_NUMBER.test(number)) return { status: "malformed" };
  const usesKnownSeparator = decimalSeparator !== undefined && number.includes(decimalSeparator);
  if (AMBIGUOUS_NUMBER.test(number) && !usesKnownSeparator) return { status: "ambiguous" };
  return { status: "valid", value: new Decimal(number.replace(",", ".")) };
}
