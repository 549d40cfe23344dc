import { Directory, File, Paths } from 'expo-file-system';
import { newId } from '@/lib/utils/ids';

// Under documents, since the system may empty the cache at any time. A directory for each id lets
// the file keep its extension, which iOS needs in order to play it.
const getDirectory = (id: string) => new Directory(Paths.document, 'media', id);

/** Copies a picked or recorded file to durable storage, and returns its new media id. */
export async function storeFile(uri: string): Promise<string> {
  const id = newId();
  const directory = getDirectory(id);
  directory.create({ intermediates: true });
  new File(uri).copy(directory);
  return id;
}

export async function getFileUri(id: string): Promise<string | undefined> {
  const directory = getDirectory(id);
  return directory.exists ? directory.list()[0]?.uri : undefined;
}

export async function discardFile(id: string): Promise<void> {
  const directory = getDirectory(id);
  if (directory.exists) directory.delete();
}
