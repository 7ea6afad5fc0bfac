import * as z from 'zod';
import { DAY, LIMITS, RECIPIENT_TIMEOUT_SEC } from '../limits';
import { emailSchema, idSchema, instantSchema, languageSchema, lineSchema } from './fields';

export const roleSchema = z.enum(['worker', 'coordinator']);
export type Role = z.infer<typeof roleSchema>;

export const availabilitySchema = z.enum(['available', 'busy']);
export type Availability = z.infer<typeof availabilitySchema>;

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  email: z.string(),
  language: languageSchema,
  phone: z.string().nullable(),
  pushToken: z.string().nullable().describe('Of the device that asks.'),
});
export type User = z.infer<typeof userSchema>;

export const teamSchema = z.object({
  id: idSchema,
  name: z.string(),
  perRecipientTimeoutSec: z.int(),
  totalDeadlineSec: z.int(),
});
export type Team = z.infer<typeof teamSchema>;

const personOnList = {
  userId: idSchema,
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  account: z.enum(['active', 'invited', 'disabled']),
  reachable: z.boolean(),
};

export const membershipSchema = z.object({
  ...personOnList,
  teamId: idSchema,
  role: roleSchema,
  order: z.int(),
  availability: availabilitySchema,
  availabilityUpdatedAt: instantSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const shiftSchema = z.object({
  ...personOnList,
  id: idSchema,
  teamId: idSchema,
  teamName: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type Shift = z.infer<typeof shiftSchema>;

export const invitationSchema = z.object({
  invitation: z.enum(['sent', 'not_sent']).nullable().describe('Null when none was needed.'),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const meSchema = z.object({
  user: userSchema,
  teams: z.array(
    teamSchema.extend({
      role: roleSchema,
      availability: availabilitySchema,
      availabilityLapsed: z.boolean(),
    })
  ),
  shifts: z.array(shiftSchema),
  languageChosen: z.boolean().describe('False while the language is only the default.'),
  timeZone: z.string().describe('The zone of prescribed times and calendar days.'),
  now: instantSchema,
});
export type Me = z.infer<typeof meSchema>;
export type MyTeam = Me['teams'][number];

export const reachSchema = z.object({
  colleagues: z.int().describe('Other members who are available and reachable.'),
  contacts: z.array(
    z.object({
      userId: idSchema,
      displayName: z.string(),
      role: z.enum(['backup', 'coordinator']),
      phone: z.string().nullable(),
      reachable: z.boolean(),
    })
  ),
});
export type Reach = z.infer<typeof reachSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const opaqueSchema = z.string().regex(/^[ -~]{1,200}$/);
const passwordSchema = z
  .string()
  .normalize()
  .min(1, 'required')
  .max(LIMITS.passwordLength.most, 'too_long');
export const newPasswordSchema = passwordSchema.min(
  LIMITS.passwordLength.least,
  'password_too_short'
);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  deviceId: opaqueSchema.optional(),
});
export const forgotPasswordSchema = z.object({ email: emailSchema });
export const redeemCodeSchema = signInSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .length(LIMITS.codeLength, 'code_invalid'),
  password: newPasswordSchema,
  displayName: lineSchema().optional().describe('Required with an invitation, else ignored.'),
});
export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const phoneSchema = z
  .string()
  .overwrite((phone) =>
    phone.replace(/^(\s*(?:\+|00)\d+\s*)\(0\)/, '$1').replace(/[\s().\p{Pd}\p{Cf}]/gu, '')
  )
  .regex(/^(\+?\d{3,15})?$/, 'phone_invalid');

export const profileChangeSchema = z
  .object({ language: languageSchema, phone: phoneSchema.nullable() })
  .partial();
export const availabilityChangeSchema = z.object({
  availability: availabilitySchema,
  teamId: idSchema.optional(),
});
export const pushTokenChangeSchema = z.object({ pushToken: opaqueSchema.nullable() });

const inviteeSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional().describe("Of an invitation; by default the inviter's."),
});
export type Invitee = z.infer<typeof inviteeSchema>;

export const newMemberSchema = inviteeSchema.extend({ role: roleSchema.default('worker') });
export const memberChangeSchema = z.object({ role: roleSchema });
export const orderSchema = z.object({
  userIds: z.array(idSchema).max(LIMITS.teamSize, 'too_long'),
});

export const teamChangeSchema = z
  .object({
    name: lineSchema(),
    perRecipientTimeoutSec: z
      .int('timeout_out_of_range')
      .min(RECIPIENT_TIMEOUT_SEC.least, 'timeout_out_of_range')
      .max(RECIPIENT_TIMEOUT_SEC.most, 'timeout_out_of_range'),
  })
  .partial();

const lengthOf = (shift: { startsAt: string; endsAt: string }): number =>
  Date.parse(shift.endsAt) - Date.parse(shift.startsAt);

export const newShiftSchema = inviteeSchema
  .extend({ startsAt: instantSchema, endsAt: instantSchema })
  .refine((shift) => lengthOf(shift) > 0, { error: 'period_invalid', path: ['endsAt'] })
  .refine((shift) => lengthOf(shift) <= LIMITS.shiftDays * DAY, {
    error: 'shift_too_long',
    path: ['endsAt'],
  });
