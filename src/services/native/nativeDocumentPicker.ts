import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../resumeServices';

/** The local copy also downloads a file that is stored in the cloud. */
async function readBase64(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked-document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  const path = decodeURI(copy.localUri);
  return readFile(path, 'base64').finally(() => unlink(path));
}

export const nativeDocumentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      const [{ uri, name, size }] = await pick({
        type: [types.pdf, types.docx, types.json, types.plainText],
      });
      // On iOS, keepLocalCopy moves the file, so a second read of `uri` would fail.
      let content: string | undefined;
      return {
        name: name ?? '',
        sizeBytes: size,
        readBase64: async () => (content ??= await readBase64(uri)),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
