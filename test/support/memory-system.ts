import { createMemoryBackend } from '../memory-backend';
import { START } from './story';

/** The in-memory backend, with the same handles as startSystem gives for the real one. */
export function memorySystem() {
  const server = createMemoryBackend(() => START);
  return {
    ...server,
    server,
    backends: [server.backend],
    clock: server.memory,
    advance: async (seconds) => server.advance(seconds),
    connect({ token }) {
      const offers = [];
      const line = server.connect(token, ({ type, requestId }) => {
        if (type !== 'offer') return;
        offers.push(requestId);
        line.confirm(requestId);
      });
      return { offers: () => offers };
    },
    untilOffersConfirmed: () => Promise.resolve(),
    setRecordDown: (down) => Object.assign(server.memory, { isRecordDown: down }),
  };
}
