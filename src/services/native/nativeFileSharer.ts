import { Platform } from 'react-native';
import { Buffer } from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type { FileSharer } from '../fileSharer';

const FIRST_ANDROID_API_WITH_JSON_TYPE = 29;

/** Android appends the extension that its MIME table has for the type, or `.null`; iOS appends none. */
function getShareTarget(name: string, mimeType: string): { filename: string; type: string } {
  if (Platform.OS !== 'android') return { filename: name, type: mimeType };
  if (mimeType === 'application/json' && Platform.Version < FIRST_ANDROID_API_WITH_JSON_TYPE) {
    return { filename: name, type: 'text/plain' };
  }
  return { filename: name.replace(/\.\w+$/, ''), type: mimeType };
}

export const nativeFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content, encoding }) {
    const { filename, type } = getShareTarget(name, mimeType);
    await Share.open({
      url: `data:${type};base64,${Buffer.from(content, encoding).toString('base64')}`,
      type,
      filename,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
