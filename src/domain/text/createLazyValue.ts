/** Returns a getter that calls `create` on first use, which keeps an index off the launch path. */
export function createLazyValue<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
