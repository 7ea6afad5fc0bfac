import type { Notifier, PushChannel, PushEvent } from '@duovink/mobile/services/platform';
import { inBackground } from '@duovink/mobile/utils/in-background';
import type { Line, MemoryBackend } from '../test/memory-backend';

/** Delivers the in-memory backend's messages in-process. A notifier that says no acts as refused permission. */
export function createLocalPushChannel(
  server: MemoryBackend,
  notifier: Pick<Notifier, 'isPermitted'>
): PushChannel {
  const pushToken = server.memory.newId();
  let handle = async (_event: PushEvent): Promise<void> => {};
  let line: Line | null = null;

  function disconnect(): void {
    line?.close();
    line = null;
    inBackground(handle({ type: 'closed', refused: false }));
  }

  return {
    disconnect,
    register: async () => ((await notifier.isPermitted()) ? pushToken : null),
    unregister: async () => disconnect(),
    onMessage(handler): void {
      handle = handler;
    },
    connect(token): void {
      line = server.connect(token, (message) =>
        inBackground(
          handle(message).then(() => message.type === 'offer' && line?.confirm(message.requestId))
        )
      );
      inBackground(handle(line ? { type: 'ready' } : { type: 'closed', refused: true }));
    },
  };
}
