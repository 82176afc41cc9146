/** The keys of the English `Source`, each with any text. A missing or extra key fails to compile. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};
