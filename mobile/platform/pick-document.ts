import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { BackendError } from '../services/backend';
import type { Files } from '../services/platform';

/** Any type may be picked, since phones disagree on what a CSV file is. */
export function pickWith(
  read: (asset: DocumentPickerAsset) => Promise<ArrayBuffer>,
  discard: Files['discard']
): Files['pick'] {
  return async (mostBytes) => {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    if (!asset) return null;
    try {
      if ((asset.size ?? 0) > mostBytes) throw new BackendError('too_large');
      return { name: asset.name, bytes: await read(asset) };
    } finally {
      discard(asset.uri);
    }
  };
}
