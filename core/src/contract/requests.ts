import * as z from 'zod';
import { LIMITS } from '../limits';
import { clientSchema, prescriptionSchema } from './clients';
import {
  dateSchema,
  doseSchema,
  idSchema,
  instantSchema,
  lineSchema,
  routeSchema,
  textSchema,
} from './fields';

export const OPEN_STATUSES = ['pending', 'offered', 'accepted'] as const;
export const FINAL_STATUSES = ['approved', 'rejected', 'expired', 'cancelled'] as const;
export const statusSchema = z.enum([...OPEN_STATUSES, ...FINAL_STATUSES]);
export type Status = z.infer<typeof statusSchema>;
export type FinalStatus = (typeof FINAL_STATUSES)[number];

export function isFinal(status: Status): status is FinalStatus {
  return (FINAL_STATUSES as readonly Status[]).includes(status);
}

export const RIGHTS = ['client', 'medicine', 'dose', 'route', 'time'] as const;
export type Right = (typeof RIGHTS)[number];

export const rejectReasonSchema = z.enum([
  'wrong_medicine',
  'wrong_dose',
  'wrong_client',
  'expired',
  'other',
]);
export type RejectReason = z.infer<typeof rejectReasonSchema>;

const recipientRoleSchema = z.enum(['colleague', 'backup', 'coordinator']);
export type RecipientRole = z.infer<typeof recipientRoleSchema>;

const recordSyncSchema = z.enum(['pending', 'stored', 'failed']);
export type RecordSync = z.infer<typeof recordSyncSchema>;

const recordFailureSchema = z.enum([
  'unreachable',
  'not_authorised',
  'refused',
  'not_fhir',
  'birth_date_differs',
]);
export type RecordFailure = z.infer<typeof recordFailureSchema>;

/** Gravest first. */
export const warningSchema = z.enum([
  'prescription_changed',
  'pack_expired',
  'dose_tenfold_high',
  'dose_tenfold_low',
  'too_soon',
  'other_request_open',
  'different_product',
  'dose_out_of_range',
  'dose_differs',
  'route_differs',
  'far_from_prescribed_time',
  'planned_for_another_time',
  'recently_rejected',
  'edited_by_requester',
]);
export type Warning = z.infer<typeof warningSchema>;

const packSchema = z.object({
  match: z.enum(['same', 'different', 'unknown']),
  gtin: z.string().nullable(),
  expiry: dateSchema.nullable(),
  lot: z.string().nullable(),
});
export type Pack = z.infer<typeof packSchema>;

const stepSchema = z.object({
  id: z.string(),
  requestId: idSchema,
  userId: idSchema,
  displayName: z.string(),
  role: recipientRoleSchema,
  kind: z.enum(['offered', 'declined', 'timed_out', 'accepted', 'escalated']),
  at: instantSchema,
  undelivered: z.literal(true).optional(),
});
export type Step = z.infer<typeof stepSchema>;

const recentSchema = z.object({
  lastDose: z
    .object({
      requestId: idSchema,
      at: instantSchema,
      given: z.boolean(),
      dose: z.number(),
      unit: z.string(),
      requesterName: z.string(),
      checkerName: z.string(),
    })
    .nullable(),
  lastRejection: z
    .object({
      at: instantSchema,
      reason: rejectReasonSchema,
      text: z.string().nullable(),
      checkerName: z.string(),
    })
    .nullable(),
  otherOpen: z.object({ at: instantSchema, requesterName: z.string() }).nullable(),
});
/** What other requests did with the same prescription. */
export type Recent = z.infer<typeof recentSchema>;

export const listedPrescriptionSchema = prescriptionSchema.extend({ recent: recentSchema });
export type ListedPrescription = z.infer<typeof listedPrescriptionSchema>;

export const requestSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  clientId: idSchema,
  prescriptionId: idSchema,
  requesterId: idSchema,
  requesterName: z.string(),
  dose: z.number(),
  unit: z.string(),
  route: routeSchema,
  plannedAt: instantSchema,
  note: z.string().nullable(),
  client: clientSchema,
  prescription: prescriptionSchema,
  photoIds: z.array(idSchema),
  pack: packSchema.nullable(),
  checkerPack: packSchema.nullable(),
  warnings: z.array(warningSchema),
  recent: recentSchema,
  status: statusSchema,
  outdated: z
    .boolean()
    .describe(
      'Approved and unrecorded, but the prescription or client has changed, or laterDose is set.'
    ),
  laterDose: recentSchema.shape.lastDose.describe(
    'For the requester of an unrecorded approval: a dose that was approved or given after it.'
  ),
  steps: z.array(stepSchema),
  currentRecipientId: idSchema.nullable(),
  recipientRole: recipientRoleSchema.nullable().describe('Null while nobody can be reached.'),
  offeredAt: instantSchema.nullable(),
  offerEndsAt: instantSchema.nullable(),
  offerId: z.string().nullable().describe("The viewer's open offer."),
  escalated: z.boolean(),
  createdAt: instantSchema,
  deadlineAt: instantSchema,
  resolvedAt: instantSchema.nullable(),
  checkerId: idSchema.nullable(),
  checkerName: z.string().nullable(),
  checkerInvitedBy: z.string().nullable(),
  rejectReason: rejectReasonSchema.nullable(),
  rejectText: z.string().nullable(),
  recordSync: recordSyncSchema.nullable(),
  administration: z
    .object({
      given: z.boolean(),
      reason: z.string().nullable(),
      at: instantSchema.describe(
        'When the dose was given. Equal to recordedAt if it was not given.'
      ),
      recordedAt: instantSchema,
    })
    .nullable(),
  administrationSync: recordSyncSchema.nullable(),
  recordFailure: recordFailureSchema.nullable(),
  revision: z.int(),
  now: instantSchema,
});
export type CheckRequest = z.infer<typeof requestSchema>;

/** All that the former holder of an offer is told. */
export const lostOfferSchema = z.object({
  id: idSchema,
  lost: z.enum(['taken', 'moved_on', 'cancelled', 'expired']),
  revision: z.int(),
  now: instantSchema,
});
export type LostOffer = z.infer<typeof lostOfferSchema>;
export type RequestView = CheckRequest | LostOffer;

const packCodeSchema = z.string().max(1000, 'too_long').nullish();
const remarkSchema = textSchema(LIMITS.textLength).nullish();

export const newRequestSchema = z.object({
  teamId: idSchema,
  clientId: idSchema,
  prescriptionId: idSchema,
  dose: doseSchema,
  unit: lineSchema(30),
  route: routeSchema,
  plannedAt: instantSchema,
  note: remarkSchema,
  photoIds: z
    .array(idSchema)
    .max(LIMITS.photos, 'too_long')
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
  packCode: packCodeSchema,
  repeats: idSchema.optional().describe('My expired request, whose scan this one takes over.'),
});
export type NewRequest = z.infer<typeof newRequestSchema>;

export const declineSchema = z.object({ offerId: z.string().max(100, 'too_long').nullish() });

export const approvalSchema = z.object({
  checks: z.record(z.enum(RIGHTS), z.literal(true, 'checks_incomplete')),
  packCode: packCodeSchema,
  seen: z.array(warningSchema).max(50, 'too_long').default([]),
  seenLastDoseId: idSchema
    .nullish()
    .describe('The last dose that was on screen. A newer one counts as an unseen warning.'),
});
export type Approval = z.infer<typeof approvalSchema>;

export const rejectionSchema = z
  .object({ reason: rejectReasonSchema, text: remarkSchema, packCode: packCodeSchema })
  .refine(({ reason, text }) => reason !== 'other' || !!text, {
    error: 'required',
    path: ['text'],
  });
export type Rejection = z.infer<typeof rejectionSchema>;

export const administrationSchema = z
  .object({
    given: z.boolean(),
    reason: remarkSchema,
    givenAt: instantSchema
      .nullish()
      .describe('Defaults to the current time. Ignored if given is false.'),
  })
  .refine(({ given, reason }) => given || !!reason, { error: 'required', path: ['reason'] });
export type Administration = z.infer<typeof administrationSchema>;
