/** Breaks `text` at spaces into lines of at most `maxLineLength` characters. A longer word stays whole. */
export function wrapWords(text: string, maxLineLength: number): string[] {
  const lines: string[] = [];
  for (const word of text.trim().split(/\s+/)) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && `${lastLine} ${word}`.length <= maxLineLength) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
