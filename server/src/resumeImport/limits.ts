export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_BASE64_LENGTH = Math.ceil(MAX_FILE_BYTES / 3) * 4;
export const MAX_PAGE_COUNT = 20;
/** Word files and text have no fixed pages, so a dense page counts as 6,000 characters. */
export const MAX_TEXT_LENGTH = MAX_PAGE_COUNT * 6000;
/** Leaves room for the indentation and keys of the largest resume that the app exports. */
export const MAX_JSON_LENGTH = 1_000_000;
