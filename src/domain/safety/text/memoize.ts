/** Defers `create` to the first call, so that an index costs nothing at launch. */
export function memoize<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
