/** Writes the sorted `key\tvalue\n` lines that the app searches. */
export function formatLineTable(entries: Iterable<readonly [string, string | number]>): string {
  return [...entries]
    .map(([key, value]) => `${key}\t${value}\n`)
    .sort()
    .join('');
}
