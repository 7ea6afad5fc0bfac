import type { Client, RecordFailure } from '@duovink/core';
import type { MedicationAdministration, Observation } from '@medplum/fhirtypes';

export type RecordEntry = Observation | MedicationAdministration;
export type PatientCheck = Client['recordCheck'] | 'differs';

export class RecordError extends Error {
  constructor(
    readonly failure: RecordFailure,
    message: string,
    readonly retryAfterMs?: number
  ) {
    super(message);
  }
}

/** The organisation's record system. Each method throws a RecordError when it cannot tell. */
export interface CareRecord {
  /** Resolves only if the record holds the entry, now or from an earlier try. */
  write(entry: RecordEntry, signal: AbortSignal): Promise<void>;
  checkPatient(
    client: Pick<Client, 'recordId' | 'birthDate'>,
    signal: AbortSignal
  ): Promise<PatientCheck>;
  /** Runs the search that a write depends on, without writing. */
  probe(signal: AbortSignal): Promise<void>;
}
