/** Splits a comma-separated list that may span lines. */
export function parsePhrases(phrases: string): string[] {
  return phrases.trim().split(/,\s*/).filter(Boolean);
}

/** Splits a space-separated list of provider tags, and adds the default `en:` prefix. */
export function parseTags(tags = ""): string[] {
  return tags
    .split(/\s+/)
    .filter(Boolean)
    .map((tag) => (tag.includes(":") ? tag : `en:${tag}`));
}
