/** Returns a function that calls `load` once and shares its result. A failed load is retried. */
export function memoizeLoader<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let pendingValue: Promise<Value> | undefined;
  return () => {
    pendingValue ??= load().catch((error: unknown) => {
      pendingValue = undefined;
      throw error;
    });
    return pendingValue;
  };
}
