import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { announceFailure } from './outcome';

/** Opens the system's share sheet for `bytes`. */
export function exportFile(fileName: string, bytes: ArrayBuffer, mimeType: string): void {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  // Not awaited: on iOS it never settles if the user picks an app and then cancels there.
  shareAsync(file.uri, { mimeType }).catch(announceFailure);
}
