import * as z from 'zod';
import { dateSchema, idSchema, instantSchema } from './fields';
import { rejectReasonSchema, statusSchema } from './requests';

export const periodSchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional().describe('Inclusive.') })
  .refine(({ from, to }) => !from || !to || from <= to, { error: 'period_invalid', path: ['to'] });
export type Period = z.infer<typeof periodSchema>;

export const historyFilterSchema = periodSchema.safeExtend({
  clientId: idSchema.optional(),
  userId: idSchema.optional().describe('As requester or checker.'),
  status: statusSchema.optional(),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

export const overviewSchema = z.object({
  total: z.int(),
  checked: z.int().describe('Approved or rejected, which is always within three minutes.'),
  expired: z.int(),
  escalated: z.int(),
  medianSeconds: z.number().nullable(),
  days: z.array(z.object({ date: dateSchema, checked: z.int(), medianSeconds: z.number() })),
  rejections: z.array(z.object({ reason: rejectReasonSchema, count: z.int() })),
  checkers: z.array(z.object({ userId: idSchema, displayName: z.string(), count: z.int() })),
  pendingWrites: z.int().describe('Of any period.'),
  failedWrites: z.int().describe('Of any period.'),
});
export type Overview = z.infer<typeof overviewSchema>;

export const auditActionSchema = z.enum([
  'signed_in',
  'sign_in_failed',
  'signed_out',
  'password_set',
  'code_issued',
  'account_disabled',
  'account_enabled',
  'member_added',
  'member_changed',
  'member_removed',
  'shift_added',
  'shift_removed',
  'client_listed',
  'client_read',
  'client_added',
  'client_changed',
  'prescription_added',
  'prescription_changed',
  'prescription_stopped',
  'imported',
  'request_sent',
  'request_read',
  'request_accepted',
  'request_declined',
  'request_approved',
  'request_rejected',
  'request_cancelled',
  'dose_recorded',
  'record_retried',
  'photo_read',
  'history_read',
  'history_exported',
  'log_read',
  'log_exported',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

export const auditFilterSchema = z.object({ clientId: idSchema.optional() });

export const auditEntrySchema = z.object({
  id: z.int(),
  at: instantSchema,
  action: auditActionSchema,
  actor: z
    .object({ displayName: z.string(), email: z.string() })
    .nullable()
    .describe('Null for the admin command.'),
  client: z
    .object({ id: idSchema, initials: z.string(), birthDate: dateSchema, recordId: z.string() })
    .nullable(),
  requestId: idSchema.nullable(),
  detail: z.string().nullable(),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
