import type { ImportReport } from '@duovink/core';
import type { Readable } from 'node:stream';
import type { Context } from '../context';
import type { ImportJob } from '../import/service';
import type { ExportJob } from '../oversight/export';

/** The work that is long enough to hold up timers. An entry point decides where it runs. */
export interface Jobs {
  importFile(context: Context, job: ImportJob): Promise<ImportReport>;
  writeExport(context: Context, job: ExportJob): Readable;
}
