import type { Files } from '../services/platform';
import { pickWith } from './pick-document';

export function createFiles(): Files {
  const discard = (uri: string): void => URL.revokeObjectURL(uri);
  return {
    discard,
    // A page's temporary files live in memory only.
    discardAll: () => {},
    pick: pickWith(async ({ uri }) => (await fetch(uri)).arrayBuffer(), discard),
    async share({ name, bytes }, type): Promise<void> {
      const href = URL.createObjectURL(new Blob([bytes], { type }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      discard(href);
    },
  };
}
