import { constants, setPriority } from 'node:os';
import { pipeline } from 'node:stream/promises';
import { workerData } from 'node:worker_threads';
import { importFile } from './import/service';
import type { Assignment } from './jobs/in-workers';
import { writeExport } from './oversight/export';
import { fhirCareRecord } from './record/fhir-client';
import { withStore } from './wiring';

const assignment = workerData as Assignment;
const { settings } = assignment;

// Only on Linux is a priority the thread's own. Elsewhere it would slow the whole server.
if (process.platform === 'linux') setPriority(constants.priority.PRIORITY_LOW);

await withStore(settings, async (store) => {
  if ('export' in assignment)
    return pipeline(writeExport(store, assignment.export), process.stdout);
  process.stdout.write(
    JSON.stringify(
      await importFile({ ...store, careRecord: fhirCareRecord(settings) }, assignment.import)
    )
  );
});
