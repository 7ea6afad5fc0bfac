import type { RecordEntry } from '@duovink/backend/record/care-record';
import { badRequest, getStatus } from '@medplum/core';
import { FhirRouter, MemoryRepository, type HttpMethod } from '@medplum/fhir-router';
import type { Resource } from '@medplum/fhirtypes';
import Fastify, { type FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { entriesPage } from './page';
import { faultsIn } from './validation';

export interface StandInCareRecord {
  url: string;
  fhirUrl: string;
  addPatient(client: { recordId: string; birthDate: string }): Promise<unknown>;
  /** Newest first. */
  entries(): Promise<RecordEntry[]>;
  stop(): Promise<void>;
}

/** A FHIR R4 endpoint in memory. A test adds its faults as hooks, in `prepare`. */
export async function startCareRecord(
  port: number,
  prepare?: (app: FastifyInstance) => void
): Promise<StandInCareRecord> {
  const repository = new MemoryRepository();
  const router = new FhirRouter();
  // The repository has no transactions, so a conditional create must not overlap another.
  const inTurn = pLimit(1);
  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/fhir+json',
    { parseAs: 'string' },
    app.getDefaultJsonParser('error', 'error')
  );
  prepare?.(app);

  async function entries(): Promise<RecordEntry[]> {
    const kinds = ['Observation', 'MedicationAdministration'] as const;
    const found = await Promise.all(
      kinds.map((resourceType) => repository.searchResources<RecordEntry>({ resourceType }))
    );
    return found
      .flat()
      .sort((a, b) => String(b.meta?.lastUpdated).localeCompare(String(a.meta?.lastUpdated)));
  }

  app.get('/', async (_request, reply) =>
    reply
      .type('text/html')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(entriesPage(await entries()))
  );

  app.all('/fhir/*', async ({ method, url, body, headers }, reply) => {
    reply.type('application/fhir+json');
    const faults = body ? faultsIn(body as Resource) : [];
    if (faults.length > 0) return reply.code(422).send(badRequest(faults.join('; ')));
    const call = {
      method: method as HttpMethod,
      url: url.slice('/fhir'.length),
      pathname: '',
      params: {},
      query: {},
      body,
      headers,
    };
    const [outcome, resource] = await inTurn(() => router.handleRequest(call, repository));
    return reply.code(getStatus(outcome)).send(resource ?? outcome);
  });

  const url = await app.listen({ host: '127.0.0.1', port });
  return {
    url,
    fhirUrl: `${url}/fhir`,
    addPatient: ({ recordId, birthDate }) =>
      repository.updateResource({ resourceType: 'Patient', id: recordId, birthDate }),
    entries,
    stop: () => app.close(),
  };
}
