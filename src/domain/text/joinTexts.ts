/** Trims each text, and leaves out the blank ones. */
export function joinTexts(texts: string[], separator: string): string {
  return texts
    .map(text => text.trim())
    .filter(Boolean)
    .join(separator);
}
