/** Keeps Unicode, and replaces the characters that iOS, Android or Windows reserve in a path. */
export function buildFileName(resumeName: string, extension: 'pdf' | 'json'): string {
  const baseName = resumeName
    .replace(/\s+/g, ' ')
    .replace(/[/\\:*?"<>|]/g, '-')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(/\.pdf$/i, '');
  return `${baseName || 'Resume'}.${extension}`;
}
