import type { FileSharer } from '../../src/services/fileSharer';

/** A download stands in for the share sheet. */
export const browserFileSharer: FileSharer = {
  shareFile({ name, mimeType, content, encoding }) {
    const link = document.createElement('a');
    link.download = name;
    link.href =
      encoding === 'base64'
        ? `data:${mimeType};base64,${content}`
        : `data:${mimeType},${encodeURIComponent(content)}`;
    link.click();
    return Promise.resolve();
  },
};
