import * as z from 'zod';
import { idSchema } from './fields';
import { opaqueSchema } from './people';

export const deviceFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: opaqueSchema, pushToken: opaqueSchema }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('ack'), requestId: idSchema }),
]);
export type DeviceFrame = z.infer<typeof deviceFrameSchema>;

/** News for a person. It carries ids only, so that nothing about a client reaches a lock screen. */
export type PushMessage =
  | { type: 'offer' | 'changed'; requestId: string }
  | { type: 'test' }
  | { type: 'profile' }
  | { type: 'lapsed' };

export type ServerFrame = PushMessage | { type: 'ready' } | { type: 'ping' };

export const CLOSE_CODES = {
  badFrame: 4400,
  signedOut: 4401,
  unknownPushToken: 4403,
  tooManyFrames: 4429,
} as const;
