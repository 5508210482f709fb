import { Platform } from 'react-native';
import { Buffer } from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type { FileSharer } from '../fileSharer';

export const nativeFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content, encoding }) {
    await Share.open({
      url: `data:${mimeType};base64,${Buffer.from(content, encoding).toString('base64')}`,
      type: mimeType,
      // Android appends the extension of `type`; iOS does not.
      filename: Platform.OS === 'android' ? name.replace(/\.\w+$/, '') : name,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
