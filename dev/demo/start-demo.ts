import { DAY, toIso } from '@duovink/core';
import type { Api } from '@duovink/mobile/services/backend';
import type { Platform } from '@duovink/mobile/services/platform';
import { createStores, type Stores } from '@duovink/mobile/stores/create-stores';
import { inBackground } from '@duovink/mobile/utils/in-background';
import { createMemoryBackend, type MemoryBackend } from '../../test/memory-backend';
import { createLocalPushChannel } from '../local-push-channel';
import {
  SAMPLE_CLIENTS,
  SAMPLE_COORDINATOR,
  SAMPLE_PASSWORD,
  SAMPLE_PEOPLE,
  SAMPLE_REQUESTER,
  SAMPLE_TEAM,
  type SamplePerson,
} from '../sample-data';
import { check, keepAsking, passOn } from './colleagues';

async function signIn(
  server: MemoryBackend,
  { name, email, phone }: SamplePerson
): Promise<{ id: string; token: string; api: Api }> {
  const id = server.createUser({ name, email, password: SAMPLE_PASSWORD });
  const { token } = await server.backend.call('signIn', {
    body: { email, password: SAMPLE_PASSWORD },
  });
  const api: Api = (endpoint, input) => server.backend.call(endpoint, input, token);
  await api('changeMe', { body: { phone } });
  return { id, token, api };
}

async function populate(server: MemoryBackend, { session, t }: Stores): Promise<void> {
  const coordinator = await signIn(server, SAMPLE_COORDINATOR);
  const { id } = server.createTeam(SAMPLE_TEAM, coordinator.id);
  for (const { prescriptions, ...body } of SAMPLE_CLIENTS) {
    const client = await coordinator.api('addClient', { id, body });
    for (const terms of prescriptions)
      await coordinator.api('addPrescription', { id: client.id, body: terms });
  }

  // After the visitor comes a colleague who passes requests on, then one who checks and asks.
  for (const [index, person] of SAMPLE_PEOPLE.filter(
    (each) => each !== SAMPLE_COORDINATOR
  ).entries()) {
    const { token, api } = await signIn(server, person);
    const { email, role } = person;
    const isVisitor = person === SAMPLE_REQUESTER;
    // The visitor coordinates too, so that the Team tab can be tried.
    if (role)
      await coordinator.api('addMember', {
        id,
        body: { email, role: isVisitor ? 'coordinator' : role },
      });
    else
      await coordinator.api('addShift', {
        id,
        body: { email, startsAt: toIso(Date.now() - DAY), endsAt: toIso(Date.now() + DAY) },
      });
    await api('setAvailability', { body: { availability: 'available' } });
    if (isVisitor) continue;
    if (index === 2)
      keepAsking(server, id, server.memory.accountFor(SAMPLE_REQUESTER.email).id, (body) =>
        inBackground(api('sendRequest', { body }))
      );
    await api('setPushToken', { body: { pushToken: token } });
    const line = server.connect(token, (message) => {
      if (message.type !== 'offer') return;
      line?.confirm(message.requestId);
      inBackground(
        index === 1
          ? passOn(api, message.requestId)
          : check(api, message.requestId, ({ warnings }) =>
              warnings.map((warning) => t(`warning.${warning}`)).join('. ')
            )
      );
    });
  }
  await session.getState().signIn({ email: SAMPLE_REQUESTER.email, password: SAMPLE_PASSWORD });
}

/** The app on the in-memory backend, signed in among simulated colleagues. A reload starts afresh. */
export function startDemo(platform: Platform): Stores {
  const server = createMemoryBackend(Date.now);
  setInterval(() => server.advance(0), 250);
  const kept = new Map<string, string>();
  const stores = createStores({
    ...platform,
    backend: server.backend,
    push: createLocalPushChannel(server, platform.notifier),
    secrets: {
      getItem: async (key) => kept.get(key) ?? null,
      setItem: async (key, value) => void kept.set(key, value),
      removeItem: async (key) => void kept.delete(key),
    },
  });
  void populate(server, stores);
  return stores;
}
