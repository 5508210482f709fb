/** File systems allow 255 bytes a name, and a character takes up to 4. */
const MAX_BASE_NAME_BYTES = 240;

function countUtf8Bytes(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

/** Keeps Unicode, and replaces the characters that iOS, Android or Windows reserve in a path. */
export function buildFileName(resumeName: string, extension: 'pdf' | 'json'): string {
  const characters = Array.from(
    resumeName
      .replace(/\s+/g, ' ')
      .replace(/[/\\:*?"<>|]/g, '-')
      .replace(/^[. ]+|[. ]+$/g, '')
      .replace(/\.pdf$/i, ''),
  );
  while (countUtf8Bytes(characters.join('')) > MAX_BASE_NAME_BYTES) characters.pop();
  return `${characters.join('') || 'Resume'}.${extension}`;
}
