export interface SharedFile {
  /** Includes the extension. */
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileSharer {
  /** Opens the share sheet. It also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}
