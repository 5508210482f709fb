/** Hermes and browsers provide it, but React Native's types do not declare it. */
declare function atob(base64: string): string;

const PAGE_OBJECT = /\sobj\s*<<\s*\/Type\s*\/Page\s/g;

/**
 * Counts the page objects, which Android's Skia and Apple's Quartz write uncompressed and with
 * `/Type` first. Null for a PDF that is written another way.
 */
export function countPdfPages(base64: string): number | null {
  return atob(base64).match(PAGE_OBJECT)?.length ?? null;
}
