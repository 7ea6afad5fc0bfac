import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../services/platform';
import { pickWith } from './pick-document';

const EXPORTS = 'Exports';
const TEMPORARY_FOLDERS = [EXPORTS, 'Camera', 'ImageManipulator', 'DocumentPicker'];

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createFiles(): Files {
  const discard = (uri: string): void => remove(new File(uri));
  const discardAll = (): void =>
    TEMPORARY_FOLDERS.forEach((name) => remove(new Directory(Paths.cache, name)));
  // A crash may have left a photo behind.
  discardAll();
  return {
    discard,
    discardAll,
    pick: pickWith(({ uri }) => new File(uri).arrayBuffer(), discard),
    // The receiving app may read it after the share sheet closes, so it stays until sign-out or restart.
    async share({ name, bytes }, mimeType): Promise<void> {
      const file = new File(Paths.cache, EXPORTS, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(bytes));
      await shareAsync(file.uri, { mimeType });
    },
  };
}
