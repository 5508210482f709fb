export const EMAIL = /[\p{L}\d][\p{L}\d._%+'’-]{0,63}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/u;
const URL_TAIL = /(?:[^\s|,;()]|\([^\s()]*\))/.source;
/** Without a scheme or a path, only common top-level domains count, so that `Node.js` does not. */
export const WEB_ADDRESS = new RegExp(
  `(?:https?://|www\\.)${URL_TAIL}+|(?<![\\w@.-])(?:[a-z\\d-]+\\.)+` +
    `(?:[a-z]{2,}/${URL_TAIL}*|(?:com|org|net|io|dev|me|co|app|ai|edu|design)(?:\\.[a-z]{2})?\\b)`,
);

export function isWebAddress(text: string): boolean {
  return WEB_ADDRESS.exec(text)?.[0] === text;
}
