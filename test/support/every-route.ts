import { endpoints, fillPath, splitRoute, toIso } from '@duovink/core';
import { blankImage } from './photo';
import { CLIENT, INSULIN, PASSWORD, START, TICKED } from './story';

/** A request that Cleo passed on and Bram holds, and for each endpoint a well-formed call about it. */
export async function sampleCalls(ward) {
  const { karin, anna, bram, cleo, olga, team } = ward;
  await karin.call('setOrder', {
    id: team.id,
    body: { userIds: [karin, anna, cleo, bram].map(({ id }) => id) },
  });
  for (const person of [cleo, bram]) await ward.onDuty(person);
  const shift = await ward.putOnCall(olga);
  const jpeg = await blankImage().jpeg().toBuffer();
  const photo = await anna.call('addPhoto', { body: jpeg });
  const request = await ward.send({ photoIds: [photo.id] });
  await cleo.call('decline', request);
  const email = 'new@zorg.example';
  const { userId } = await karin.call('addMember', { id: team.id, body: { email } });

  const subjects = {
    teams: team,
    clients: ward.client,
    prescriptions: ward.prescription,
    requests: request,
    photos: photo,
  };
  const bodies = {
    signIn: { email: anna.email, password: PASSWORD },
    forgotPassword: { email },
    redeemCode: { email, code: '00000000', password: PASSWORD },
    changePassword: { currentPassword: 'wrong', newPassword: PASSWORD },
    setAvailability: { availability: 'available' },
    setPushToken: { pushToken: 'token' },
    addMember: { email },
    changeMember: { role: 'worker' },
    setOrder: { userIds: [] },
    addShift: { email, startsAt: toIso(START - 2000), endsAt: toIso(START - 1000) },
    addClient: { ...CLIENT, recordId: '1' },
    addPrescription: INSULIN,
    importFile: Buffer.from('dose'),
    addPhoto: jpeg,
    sendRequest: ward.form(),
    decline: { offerId: 'an earlier one' },
    approve: TICKED,
    reject: { reason: 'wrong_dose' },
    recordAdministration: { given: true },
  };
  return (name) => ({
    params: { id: subjects[endpoints[name].route.split('/')[1]]?.id, userId, shiftId: shift.id },
    body: bodies[name],
  });
}

/** Calls an endpoint without the app's client, which would hide an answer that is off. */
export async function rawCall(url, name, { params, query, body }, token) {
  const { method, path } = splitRoute(endpoints[name]);
  const response = await fetch(
    `${url}/api${fillPath(path, params)}?${new URLSearchParams(query)}`,
    {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(20_000),
    }
  );
  const text = await response.text();
  return {
    status: response.status,
    json: response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined,
  };
}
