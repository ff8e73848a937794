import BlobUtil from 'react-native-blob-util';
import { validate as isUuid } from 'uuid';

export const EXPORT_DIRECTORY_NAME = 'exports';

/** The document picker's library puts each copy in a cache directory that it names with a random UUID. */
export async function deleteTemporaryFiles(): Promise<void> {
  const { fs } = BlobUtil;
  const entryNames = await fs.ls(fs.dirs.CacheDir);
  const directoryNames = entryNames.filter(name => name === EXPORT_DIRECTORY_NAME || isUuid(name));
  await Promise.all(directoryNames.map(name => fs.unlink(`${fs.dirs.CacheDir}/${name}`)));
}
