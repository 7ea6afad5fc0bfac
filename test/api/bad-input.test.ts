import { deviceFrameSchema, endpointEntries, isRefusalCode, LIMITS } from '@duovink/core';
import fc from 'fast-check';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { describe, expect } from 'vitest';
import { test } from '../support/api-test';
import { rawCall, sampleCalls } from '../support/every-route';
import { openSocket } from '../support/phone';
import { refusalOf } from '../support/story';

const ODD = [
  undefined,
  null,
  true,
  0,
  -1,
  0.1 + 0.2,
  1e-7,
  1e308,
  2 ** 31,
  '',
  ' ',
  '0',
  'null',
  '\0',
  '\ud800',
  '\u202e01',
  'é💉',
  'x'.repeat(3000),
  '%',
  '..',
  "'; drop table users; --",
  '<script>',
  'a\r\nb: c',
  '__proto__',
  'constructor',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999Z',
  '9999999999999_999999999999999',
  '00000000-0000-0000-0000-000000000000',
  [],
  [null],
  [[]],
  ['x'],
  {},
  { toString: 1 },
  { length: 1e9 },
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), {
    seed: Number(process.env.SEED ?? 1),
    numRuns: 10,
  }),
];
const BROKEN_JSON = ['{', '{"__proto__":{"a":1}}', '\xff\xfe', '['.repeat(20_000), '1e999'].map(
  (text) => Buffer.from(text, 'latin1')
);
const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));

/** The well-formed call, with each part that the contract names replaced by each odd value in turn. */
function* mutations({ route, body, query }, call) {
  for (const value of ODD) {
    for (const [, param] of route.matchAll(/:(\w+)/g))
      yield { ...call, params: { ...call.params, [param]: asText(value) } };
    for (const field of Object.keys(query?.shape ?? {}))
      yield { ...call, query: { [field]: asText(value) } };
    for (const field of Object.keys(body?.shape ?? {}))
      yield { ...call, body: { ...call.body, [field]: value } };
  }
  if (body) for (const whole of [...ODD, ...BROKEN_JSON]) yield { ...call, body: whole };
}

describe('without a rate limit in the way', () => {
  test.override({ options: { environment: { CALLS_PER_MINUTE: '1000000' } } });

  test(
    'no odd value in any part of any route gives a 5xx, or a refusal without a cause',
    { timeout: 300_000 },
    async ({ system, ward }) => {
      const sample = await sampleCalls(ward);
      await ward.bram.call('accept', sample('accept').params);
      const callers = { approve: ward.bram, reject: ward.bram, recordAdministration: ward.anna };
      let tried = 0;
      for (const [name, endpoint] of endpointEntries) {
        for (const call of mutations(endpoint, sample(name))) {
          const { status, json } = await rawCall(
            system.urls[0],
            name,
            call,
            (callers[name] ?? ward.karin).token
          );
          if (status >= 400)
            expect
              .soft(
                status < 500 && isRefusalCode(json?.code),
                `${status} for ${name} ${JSON.stringify(call).slice(0, 400)}`
              )
              .toBe(true);
          tried += 1;
        }
      }
      expect(tried).toBeGreaterThan(5000);
    }
  );
});

test('no odd frame, before or after hello, troubles the server', async ({ system, ward }) => {
  const { bram } = ward;
  const good = { token: bram.token, pushToken: bram.pushToken, requestId: (await ward.send()).id };
  const frames = deviceFrameSchema.options.flatMap(({ shape }) =>
    Object.keys(shape).flatMap((field) =>
      ODD.map((value) => ({ ...good, type: shape.type.value, [field]: value }))
    )
  );
  for (const frame of [...frames, ...ODD, ...BROKEN_JSON]) {
    for (const { socket, closed } of [await openSocket(system.urls[0]), await ward.connect(bram)]) {
      socket.send(Buffer.isBuffer(frame) ? frame : String(JSON.stringify(frame)));
      socket.close();
      await closed;
    }
  }
  await expect.poll(() => system.database.sql('select from connections')).toEqual([]);
  expect(system.logs.filter((line) => JSON.parse(line).level >= 50)).toEqual([]);
});

test.for([
  ['/requests', LIMITS.jsonBytes],
  ['/photos', LIMITS.photoBytes],
])(
  '%s refuses a body over its limit before it is sent',
  async ([path, limit], { system, ward }) => {
    const headers = {
      authorization: `Bearer ${ward.anna.token}`,
      'content-type': 'application/json',
      'content-length': limit + 1,
    };
    const request = httpRequest(`${system.urls[0]}/api${path}`, { method: 'POST', headers });
    request.flushHeaders();
    expect((await once(request, 'response'))[0].statusCode).toBe(413);
    request.destroy();
  }
);

describe('with a low rate limit', () => {
  test.override({ options: { environment: { CALLS_PER_MINUTE: '120' } } });

  test("one person's flood does not touch a colleague at the same address", async ({ ward }) => {
    const answers = await Promise.all(
      Array.from({ length: 125 }, () => refusalOf(ward.anna.call('listOpenRequests')))
    );
    expect(answers.filter((answer) => answer === '429 rate_limited')).toHaveLength(5);
    expect(await refusalOf(ward.cleo.call('getMe'))).toBe('not refused');
  });
});
