import { parentPort, workerData } from 'node:worker_threads';
import { importFile, type ImportJob } from './import/service';
import { fhirCareRecord } from './record/fhir-client';
import type { Settings } from './settings';
import { withStore } from './wiring';

const { settings, job } = workerData as { settings: Settings; job: ImportJob };

parentPort?.postMessage(
  await withStore(settings, (store) =>
    importFile({ ...store, careRecord: fhirCareRecord(settings) }, job)
  )
);
