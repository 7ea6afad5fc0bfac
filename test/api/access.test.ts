import { endpoints } from '@duovink/core';
import { expect } from 'vitest';
import { test } from '../support/api-test';
import { rawCall, sampleCalls } from '../support/every-route';
import { emailOf, PASSWORD, signIn } from '../support/story';

const ROLES = [
  'nobody',
  'coordinator of another team',
  'outside backup',
  'idle member',
  'former holder',
  'coordinator',
  'requester',
  'holder',
];
const ok = 'let in';

// Stated here apart from the contract, so that a new route fails until someone decides who may call it.
// In the order of ROLES. Calls that change who holds the request come last.
const RULES = [
  [[ok, ok, ok, ok, ok, ok, ok, ok], 'signIn forgotPassword redeemCode'],
  [
    [401, 404, 404, ok, ok, ok, ok, ok],
    'getReach listMembers listShifts listClients getClient listPrescriptions',
  ],
  [[401, 404, 404, 404, ok, ok, ok, ok], 'getRequest'],
  [[401, 404, 404, 404, 404, ok, ok, ok], 'getPhoto retryRecord'],
  [[401, 404, 404, 404, ok, ok, 403, ok], 'decline accept'],
  [[401, 404, 404, 404, 404, 403, ok, 403], 'cancel recordAdministration'],
  [[401, 404, 404, ok, ok, ok, ok, ok], 'sendRequest'],
  [[401, 404, 404, 404, 404, 403, 403, ok], 'approve reject'],
  [
    [401, 404, 404, 403, 403, ok, 403, 403],
    `changeTeam addMember changeMember removeMember setOrder addShift removeShift
    addClient changeClient addPrescription changePrescription importFile getOverview
    listTeamHistory listHistoryPeople exportHistory retryAllRecords listAccessLog exportAccessLog`,
  ],
  [
    [401, ok, ok, ok, ok, ok, ok, ok],
    `getMe changeMe changePassword setAvailability testPush listOpenRequests
    listUnrecorded listHistory addPhoto getImportTemplate setPushToken signOut`,
  ],
].flatMap(([answers, names]) => names.split(/\s+/).map((name) => [name, answers]));

test('every route, as every role', async ({ system, ward }) => {
  const [url] = system.urls;
  const { paths } = await (await fetch(`${url}/api/openapi.json`)).json();
  const served = Object.values(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId)
  );
  expect(RULES.map(([name]) => name).sort()).toEqual(served.sort());

  const sample = await sampleCalls(ward);
  const [stranger, idle] = await Promise.all(
    ['Sam', 'Ida'].map((name) =>
      system
        .createUser({ name, email: emailOf(name), password: PASSWORD })
        .then(() => signIn(system.backends[0], name))
    )
  );
  await system.createTeam('Elders', stranger.id);
  await ward.karin.call('addMember', { id: ward.team.id, body: { email: idle.email } });
  const people = [{}, stranger, ward.olga, idle, ward.cleo, ward.karin, ward.anna, ward.bram];

  for (const [name, answers] of RULES) {
    for (const [index, { token }] of people.entries()) {
      const { status, json } = await rawCall(url, name, sample(name), token);
      const what = `${name} as ${ROLES[index]}`;
      expect.soft([401, 403, 404, 500].includes(status) ? status : ok, what).toBe(answers[index]);
      // Parsing drops whatever the contract does not name, so equality means that nothing else leaks.
      if (status < 300 && json) expect.soft(json, what).toEqual(endpoints[name].answer.parse(json));
      if (index < 3) expect.soft(JSON.stringify(json ?? ''), what).not.toContain('A.J.');
    }
  }
});
