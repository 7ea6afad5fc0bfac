import { startCareRecord } from '@duovink/dev/care-record/server';

/** The stand-in care record, with a place to put a fault before or after it stores an entry. */
async function startFaultyCareRecord() {
  const faults = { before: null, after: null };
  const writes = [];
  const record = await startCareRecord(0, (app) => {
    app.addHook('preHandler', async (request, reply) => {
      if (request.method === 'POST') writes.push(request);
      return faults.before?.(request, reply);
    });
    app.addHook('onSend', async (request, reply) => {
      if (request.method === 'POST' && reply.statusCode < 300) await faults.after?.(request, reply);
    });
  });
  return {
    ...record,
    faults,
    writes,
    refuseWrites(status = 503, headers = {}, body = '') {
      faults.before = (request, reply) =>
        request.method === 'POST' ? reply.code(status).headers(headers).send(body) : undefined;
    },
    heal: () => Object.assign(faults, { before: null, after: null }),
    entriesFor: async (id) =>
      (await record.entries()).filter(({ identifier }) => identifier[0].value === id),
  };
}

/** As a fixture, for Vitest and Playwright alike. */
export async function provideCareRecord({}, provide) {
  const record = await startFaultyCareRecord();
  await provide(record);
  await record.stop();
}
