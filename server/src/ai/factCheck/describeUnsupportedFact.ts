export function describeUnsupportedFact(text: string): string {
  return `"${text}" is not in the facts`;
}
