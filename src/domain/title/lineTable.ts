// A line table is a string of `key\tvalue\n` lines sorted by code unit. It is searched in place,
// so loading one allocates no object per line.

/** The offset of the first line that is not less than `prefix`. */
function findLowerBound(table: string, prefix: string): number {
  let low = 0;
  let high = table.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const lineStart = middle === 0 ? 0 : table.lastIndexOf('\n', middle - 1) + 1;
    if (table.slice(lineStart, lineStart + prefix.length) < prefix) {
      low = table.indexOf('\n', middle) + 1 || table.length;
    } else {
      high = lineStart;
    }
  }
  return low;
}

export function findValue(table: string, key: string): string | undefined {
  const prefix = `${key}\t`;
  const lineStart = findLowerBound(table, prefix);
  if (!table.startsWith(prefix, lineStart)) return undefined;
  return table.slice(lineStart + prefix.length, table.indexOf('\n', lineStart));
}

export function findLines(table: string, keyPrefix: string): string[] {
  const lines = table.slice(
    findLowerBound(table, keyPrefix),
    findLowerBound(table, `${keyPrefix}~`),
  );
  return lines.split('\n').slice(0, -1);
}
