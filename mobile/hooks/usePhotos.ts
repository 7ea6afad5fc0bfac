import { useRef, useState } from 'react';
import { shrinkPhoto, uploadPhoto, type Shot } from '../services/photo-service';
import { useStores } from './useStores';

export interface Photo {
  key: number;
  base64: string;
  /** Once the server has it. */
  id?: string;
  error?: unknown;
}

export interface Photos {
  items: Photo[];
  ids: string[];
  /** Why the request cannot go yet. A photo is never silently left behind. */
  holdup: 'failed' | 'uploading' | null;
  add(shot: Shot): Promise<void>;
  retry(photo: Photo): void;
  remove(photo: Photo): void;
}

/** Uploads each photo as soon as it is taken, so that it costs none of the three minutes. */
export function usePhotos(): Photos {
  const { api, platform } = useStores();
  const [items, setItems] = useState<Photo[]>([]);
  const taken = useRef(0);

  function upload({ key, base64 }: Photo): void {
    const update = (state: Partial<Photo>): void =>
      setItems((all) =>
        all.map((photo) => (photo.key === key ? { key, base64, ...state } : photo))
      );
    update({});
    uploadPhoto(api, base64).then(update, (error: unknown) => update({ error }));
  }

  const ids = items.flatMap(({ id }) => id ?? []);
  return {
    items,
    ids,
    holdup: items.some(({ error }) => error)
      ? 'failed'
      : ids.length < items.length
        ? 'uploading'
        : null,
    add: async (shot) => {
      const photo = { key: taken.current++, base64: await shrinkPhoto(shot, platform.files) };
      setItems((all) => [...all, photo]);
      upload(photo);
    },
    retry: upload,
    remove: ({ key }) => setItems((all) => all.filter((photo) => photo.key !== key)),
  };
}
