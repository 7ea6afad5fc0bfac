import * as z from 'zod';
import type { Settings } from '../settings';
import type { CareRecord, PatientCheck } from './care-record';
import { credentialsFrom } from './credentials';
import { REQUEST_SYSTEM } from './entries';
import { exchange, failureOf, type Reply } from './http';

const FHIR_JSON = 'application/fhir+json';

const resourceSchema = z.object({
  resourceType: z.string(),
  birthDate: z.string().optional(),
  issue: z.array(z.object({ severity: z.string() })).default([]),
});

const resourceIn = (reply: Reply): z.infer<typeof resourceSchema> | undefined =>
  resourceSchema.safeParse(reply.json).data;

function confirmsStored(reply: Reply, resourceType: string): boolean {
  if (reply.status !== 200 && reply.status !== 201) return false;
  const answer = resourceIn(reply);
  if (answer?.resourceType === 'OperationOutcome')
    return !answer.issue.some(({ severity }) => ['error', 'fatal'].includes(severity));
  return reply.json === null || answer?.resourceType === resourceType;
}

export function fhirCareRecord(settings: Settings): CareRecord {
  const credentials = credentialsFrom(settings);

  async function call(
    path: string,
    signal: AbortSignal,
    init: { method?: string; body?: string; headers?: Record<string, string> } = {}
  ): Promise<Reply> {
    const token = await credentials.token(signal);
    const headers = {
      accept: FHIR_JSON,
      ...(token && { authorization: `Bearer ${token}` }),
      ...init.headers,
    };
    const reply = await exchange(`${settings.CARE_RECORD_URL}/${path}`, {
      ...init,
      headers,
      signal,
    });
    if (reply.status === 401) credentials.forget();
    return reply;
  }

  return {
    async write(entry, signal): Promise<void> {
      const reply = await call(entry.resourceType, signal, {
        method: 'POST',
        // A crash after the write causes a second delivery. This header keeps it to one entry.
        headers: {
          'content-type': FHIR_JSON,
          'if-none-exist': `identifier=${REQUEST_SYSTEM}|${entry.identifier?.[0]?.value}`,
        },
        body: JSON.stringify(entry),
      });
      if (!confirmsStored(reply, entry.resourceType)) throw failureOf(reply);
    },

    async checkPatient({ recordId, birthDate }, signal): Promise<PatientCheck> {
      const reply = await call(`Patient/${recordId}`, signal);
      if ([404, 410].includes(reply.status)) return 'not_found';
      // A record may let us write without letting us read patients.
      if ([403, 405, 501].includes(reply.status)) return 'unchecked';
      const patient = resourceIn(reply);
      if (reply.status !== 200 || patient?.resourceType !== 'Patient') throw failureOf(reply);
      if (patient.birthDate === birthDate) return 'match';
      // FHIR allows a birth date that is only a year, or a year and month.
      return birthDate.startsWith(patient.birthDate ?? '') ? 'unchecked' : 'differs';
    },

    async probe(signal): Promise<void> {
      const reply = await call(
        `Observation?${new URLSearchParams({ identifier: `${REQUEST_SYSTEM}|connection-test` })}`,
        signal
      );
      if (reply.status !== 200 || resourceIn(reply)?.resourceType !== 'Bundle')
        throw failureOf(reply);
    },
  };
}
