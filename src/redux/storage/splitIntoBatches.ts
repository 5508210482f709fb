/** AsyncStorage binds one SQL variable per key, and SQLite before Android 12 allows 999. */
const MAX_BATCH_SIZE = 500;

export function splitIntoBatches<TItem>(items: TItem[]): TItem[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_SIZE) }, (_, index) =>
    items.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}
