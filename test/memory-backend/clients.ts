import {
  isInForce,
  markLookAlikes,
  matchesClient,
  toIso,
  wallClock,
  wholeList,
  type Prescription,
} from '@duovink/core';
import { found, type Handlers, type Memory, type Session } from './memory';
import { recentOf, TIME_ZONE } from './rules';

export function clientHandlers(memory: Memory): Handlers {
  function store(
    { user }: Session,
    prescription: Omit<Prescription, 'editedBy' | 'editedAt'>
  ): Prescription {
    const stored = {
      ...prescription,
      version: prescription.version + 1,
      editedBy: user.id,
      editedAt: toIso(memory.now()),
    };
    memory.prescriptions.set(stored.id, stored);
    return stored;
  }

  return {
    listClients: ({ id, query }) =>
      wholeList(
        markLookAlikes(
          [...memory.clients.values()].filter(
            ({ teamId }) => teamId === id && query.archived !== 'true'
          )
        ).filter((client) => matchesClient(client, query.q))
      ),
    addClient: ({ id, body }) => {
      const client = {
        ...body,
        id: memory.newId(),
        teamId: id,
        archived: false,
        recordCheck: 'unchecked' as const,
        version: 1,
      };
      memory.clients.set(client.id, client);
      return client;
    },
    listPrescriptions: ({ id }) => {
      const today = wallClock(memory.now(), TIME_ZONE).date;
      const pickable = [...memory.prescriptions.values()].filter(
        (each) => each.clientId === id && each.highRisk && isInForce(each, today)
      );
      return wholeList(pickable.map((each) => ({ ...each, recent: recentOf(memory, each.id) })));
    },
    addPrescription: ({ id, session, body }) =>
      store(session, { ...body, id: memory.newId(), clientId: id, active: true, version: 0 }),
    changePrescription: ({ id, session, body }) =>
      store(session, { ...found(memory.prescriptions.get(id)), ...body }),
  };
}
