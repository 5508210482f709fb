import { readDir, TemporaryDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';

/** On Android, `TemporaryDirectoryPath` is the cache directory. */
export async function eraseTemporaryFiles(): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  await Promise.all(entries.map(entry => unlink(entry.path)));
}
