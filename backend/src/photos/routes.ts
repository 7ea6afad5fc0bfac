import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { addPhoto, readPhoto } from './service';

export function photoRoutes(context: Context): Handlers<'addPhoto' | 'getPhoto'> {
  return {
    addPhoto: ({ caller, body }) => addPhoto(context, caller, body),
    getPhoto: async ({ caller, params }) => ({
      content: await readPhoto(context, caller, params.id),
    }),
  };
}
