import type { DocumentPicker } from '../../src/services/resumeServices';

async function readBase64(file: File): Promise<string> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

/** A file input stands in for the system's document picker. */
export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.pdf,.docx,.json,.txt';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? { name: file.name, sizeBytes: file.size, readBase64: () => readBase64(file) }
            : null,
        );
      };
      input.click();
    }),
};
