import { HOUR, toIso } from '@duovink/core';

export const PASSWORD = 'correct horse battery';
/** A Monday at 08:00 in Amsterdam. No real clock agrees with it, so any use of one shows. */
export const START = Date.parse('2027-03-01T08:00:00+01:00');
export const TICKED = {
  checks: { client: true, medicine: true, dose: true, route: true, time: true },
};
export const CLIENT = { initials: 'A.J.', birthDate: '1938-06-15', recordId: '100231' };
export const INSULIN = {
  medicineName: 'Insuline aspart',
  dose: 8,
  unit: 'IE',
  route: 'sc',
  highRisk: true,
  barcode: '8712345678906',
};

export const emailOf = (name) => `${name.toLowerCase()}@zorg.example`;

/** Signs in on one device. `call` then speaks as that person. */
export async function signIn(backend, name, deviceId = `${name}-phone`) {
  const { token, user } = await backend.call('signIn', {
    body: { email: emailOf(name), password: PASSWORD, deviceId },
  });
  const call = (endpoint, input = {}) => backend.call(endpoint, input, token);
  return { ...user, name, token, pushToken: `push-${name}-${deviceId}`, call };
}

/**
 * Karin coordinates Anna, Bram and Cleo, who care for one client on insulin. Olga is from outside.
 * Nobody is available or connected yet. `system` is the real backend or the one in memory.
 */
export async function setUpWard(system, terms = {}) {
  const people = [];
  for (const name of ['Karin', 'Anna', 'Bram', 'Cleo', 'Olga']) {
    await system.createUser({ name, email: emailOf(name), password: PASSWORD });
    people.push(await signIn(system.backends[people.length % system.backends.length], name));
  }
  const [karin, anna, bram, cleo, olga] = people;
  const team = await system.createTeam('De Merel', karin.id);
  for (const { email } of [anna, bram, cleo])
    await karin.call('addMember', { id: team.id, body: { email } });
  const client = await karin.call('addClient', { id: team.id, body: CLIENT });
  const prescription = await karin.call('addPrescription', {
    id: client.id,
    body: { ...INSULIN, ...terms },
  });
  const form = (changes) => ({
    teamId: team.id,
    clientId: client.id,
    prescriptionId: prescription.id,
    dose: 8,
    unit: 'IE',
    route: 'sc',
    plannedAt: toIso(system.clock.now()),
    ...changes,
  });

  const ward = {
    karin,
    anna,
    bram,
    cleo,
    olga,
    team,
    client,
    prescription,
    form,
    send: (changes, sender = anna) => sender.call('sendRequest', { body: form(changes) }),
    async connect(person, options) {
      await person.call('setPushToken', { body: { pushToken: person.pushToken } });
      return system.connect(person, options);
    },
    async onDuty(person, options) {
      await person.call('setAvailability', { body: { availability: 'available' } });
      return ward.connect(person, options);
    },
    putOnCall: ({ email }) =>
      karin.call('addShift', {
        id: team.id,
        body: {
          email,
          startsAt: toIso(system.clock.now() - HOUR),
          endsAt: toIso(system.clock.now() + 8 * HOUR),
        },
      }),
    /** Sends a request that Bram, who must be on duty, accepts. */
    async accepted(changes) {
      return bram.call('accept', await ward.send(changes));
    },
    async approved(changes) {
      const { id, warnings } = await ward.accepted(changes);
      return bram.call('approve', { id, body: { ...TICKED, seen: warnings } });
    },
  };
  return ward;
}

/** How a call was refused, as "409 already_taken". */
export const refusalOf = (call) =>
  call.then(
    () => 'not refused',
    (error) => [error.details?.status, error.code ?? error].filter(Boolean).join(' ')
  );

export const stepsOf = ({ steps }) =>
  steps.map(({ kind, displayName }) => `${kind} ${displayName}`);
