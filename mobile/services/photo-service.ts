import { byteLength, fromByteArray, toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { Api } from './backend';
import type { Files } from './platform';

export interface Shot {
  uri: string;
  width: number;
  height: number;
}

const LONGEST_SIDE = 1600;
const AIM_BYTES = 320 * 1024;
const QUALITIES = [0.75, 0.55, 0.35];

export const toDataUri = (base64: string): string => `data:image/jpeg;base64,${base64}`;

/** A JPEG of about 300 KB, in memory. Every file made along the way is deleted. */
export async function shrinkPhoto({ uri, width, height }: Shot, files: Files): Promise<string> {
  try {
    const size =
      width > height
        ? { width: Math.min(width, LONGEST_SIDE) }
        : { height: Math.min(height, LONGEST_SIDE) };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    let base64 = '';
    for (const compress of QUALITIES) {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
      files.discard(saved.uri);
      base64 = saved.base64 ?? '';
      if (byteLength(base64) <= AIM_BYTES) break;
    }
    return base64;
  } finally {
    files.discard(uri);
  }
}

export function uploadPhoto(api: Api, base64: string): Promise<{ id: string }> {
  return api('addPhoto', { body: toByteArray(base64).buffer as ArrayBuffer });
}

/** Through our own client, so that no image cache writes it to disk. */
export async function fetchPhoto(api: Api, id: string): Promise<string> {
  return toDataUri(fromByteArray(new Uint8Array(await api('getPhoto', { id }))));
}
