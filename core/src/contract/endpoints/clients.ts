import * as z from 'zod';
import { LIMITS } from '../../limits';
import * as clients from '../clients';
import { listOf, pageQuerySchema, textSchema } from '../fields';
import { importReportSchema } from '../import';
import { listedPrescriptionSchema } from '../requests';
import { XLSX_TYPE, type Endpoint } from './endpoint';

const flag = z.enum(['true', 'false']).optional();
const search = pageQuerySchema.extend({
  q: textSchema(100).default(''),
  archived: flag,
  cursor: z
    .string()
    .regex(/^\d{1,6}$/, 'cursor_invalid')
    .optional(),
});

export const clientEndpoints = {
  listClients: {
    summary: "Search the team's clients",
    route: 'GET /teams/:id/clients',
    access: 'member',
    query: search,
    answer: listOf(clients.listedClientSchema),
  },
  addClient: {
    summary: 'Add a client',
    route: 'POST /teams/:id/clients',
    access: 'coordinator',
    body: clients.newClientSchema,
    answer: clients.clientSchema,
    creates: true,
  },
  getClient: {
    summary: 'A client with every prescription, stopped ones too',
    route: 'GET /clients/:id',
    access: 'member',
    answer: clients.clientSchema.extend({ prescriptions: z.array(clients.prescriptionSchema) }),
  },
  changeClient: {
    summary: 'Edit, archive or restore a client',
    route: 'PATCH /clients/:id',
    access: 'coordinator',
    body: clients.clientChangeSchema,
    answer: clients.clientSchema,
  },
  listPrescriptions: {
    summary: 'Active high-risk prescriptions',
    route: 'GET /clients/:id/prescriptions',
    access: 'member',
    answer: listOf(listedPrescriptionSchema),
  },
  addPrescription: {
    summary: 'Add a prescription',
    route: 'POST /clients/:id/prescriptions',
    access: 'coordinator',
    body: clients.newPrescriptionSchema,
    answer: clients.prescriptionSchema,
    creates: true,
  },
  importFile: {
    summary: 'Import a CSV or xlsx file; see "applied" in the report',
    route: 'POST /teams/:id/import',
    access: 'coordinator',
    query: z.object({ dryRun: flag }),
    upload: LIMITS.importBytes,
    answer: importReportSchema,
  },
  getImportTemplate: {
    summary: 'An empty import file',
    route: 'GET /import-template',
    access: 'signed-in',
    download: XLSX_TYPE,
  },
  changePrescription: {
    summary: 'Edit or stop a prescription',
    route: 'PATCH /prescriptions/:id',
    access: 'coordinator',
    body: clients.prescriptionChangeSchema,
    answer: clients.prescriptionSchema,
  },
} as const satisfies Record<string, Endpoint>;
