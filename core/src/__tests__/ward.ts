import { dispatch, NOTHING_RECENT, openOffers, openRequest, toIso, viewFor } from '../index';

export const START = Date.parse('2027-03-01T08:00:00+01:00');
const ALL_TICKED = { client: true, medicine: true, dose: true, route: true, time: true };

const client = {
  id: 'client',
  teamId: 'team',
  initials: 'J.B.',
  birthDate: '1938-06-15',
  recordId: '1',
  archived: false,
  recordCheck: 'match',
  version: 1,
};
export const prescription = {
  id: 'prescription',
  clientId: 'client',
  medicineName: 'Insuline aspart',
  barcode: '8712345678906',
  dose: 8,
  unit: 'IE',
  route: 'sc',
  highRisk: true,
  active: true,
  instruction: null,
  maxDose: null,
  times: [],
  minIntervalHours: null,
  endsOn: null,
  version: 1,
  editedBy: null,
  editedAt: toIso(0),
};

export function person(userId, traits = {}) {
  const devices = [{ deviceId: `${userId}-phone`, connected: true, heardAt: START - 1 }];
  return {
    userId,
    displayName: userId,
    phone: null,
    role: 'worker',
    availableSince: START,
    shifts: [],
    devices,
    ...traits,
  };
}
export const coordinator = (name, traits) =>
  person(name, { role: 'coordinator', availableSince: null, ...traits });
export const backup = (name, traits) =>
  person(name, {
    role: null,
    availableSince: null,
    shifts: [{ startsAt: START, endsAt: START + 3_600_000 }],
    ...traits,
  });

const actor = (id, deviceId = `${id}-phone`) => ({
  user: { id, displayName: id, email: `${id}@example.org`, invitedBy: null },
  deviceId,
});

function command(userId, type, { deviceId = `${userId}-phone`, ...rest } = {}) {
  if (type === 'confirm' || type === 'signed_out') return { type, userId, deviceId };
  return {
    type: 'act',
    actor: actor(userId, deviceId),
    action: { type, checks: ALL_TICKED, seen: [], ...rest },
  };
}

/** Anna has just sent a request to these people. */
export function ward(people, { timeoutSec = 40, confirming = true, input = {} } = {}) {
  const world = {
    roster: { timeoutSec, people: [person('anna'), ...people] },
    circumstances: { changed: false, recent: NOTHING_RECENT, timeZone: 'Europe/Amsterdam' },
    now: START,
  };
  const sent = {
    teamId: 'team',
    dose: 8,
    unit: 'IE',
    route: 'sc',
    plannedAt: toIso(START),
    photoIds: [],
    ...input,
  };
  const it = {
    world,
    person: (name) => world.roster.people.find(({ userId }) => userId === name),
    holders: () => openOffers(it.request).map(({ userId }) => userId),
    story: () =>
      it.request.progress.steps.map(
        ({ at, kind, userId }) => `${(Date.parse(at) - START) / 1000} ${kind} ${userId}`
      ),
    view: (name, coordinates = false) =>
      viewFor(it.request, { ...actor(name), coordinates }, world),
    tick: () => keep(dispatch(it.request, { type: 'tick' }, world)),
    act: (name, type, details) => keep(dispatch(it.request, command(name, type, details), world)),
    /** Moves the clock without firing a timer, as in an outage. */
    jumpTo(seconds) {
      world.now = START + Math.round(seconds * 1000);
    },
    runTo(seconds) {
      while (
        it.request.dueAt &&
        Date.parse(it.request.dueAt) <= START + Math.round(seconds * 1000)
      ) {
        world.now = Math.max(world.now, Date.parse(it.request.dueAt));
        it.tick();
      }
      it.jumpTo(seconds);
    },
  };
  function keep(transition) {
    it.request = transition.request;
    for (const { userId, message } of transition.deliveries) {
      if (confirming && message.type === 'offer') it.act(userId, 'confirm');
    }
    return transition;
  }
  keep(
    openRequest({ id: 'request', actor: actor('anna'), input: sent, client, prescription }, world)
  );
  return it;
}
