/** Icon names of the Fluent Emoji Flat set. */
export type IllustrationName = "egg" | "glass-of-milk" | "tomato";
