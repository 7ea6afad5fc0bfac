/** Every cause for which a call is refused, with its HTTP status. The app translates the code. */
export const REFUSALS = {
  invalid_input: [400, 'This value is not valid'],
  invalid_json: [400, 'The body is not valid JSON'],
  required: [400, 'This field is required'],
  too_long: [400, 'This value is too long'],
  text_invalid: [400, 'This text holds characters that cannot be stored'],
  email_invalid: [400, 'This is not an e-mail address'],
  email_domain_refused: [400, "This address is outside the organisation's mail domains"],
  phone_invalid: [400, 'This is not a phone number'],
  password_too_short: [400, 'A password needs at least 10 characters'],
  password_wrong: [400, 'The current password is not right'],
  code_invalid: [400, 'This code is wrong, used or expired'],
  date_invalid: [400, 'This is not a valid date or time'],
  date_ambiguous: [400, 'Day and month could be swapped; write it as 31-12-1940'],
  year_two_digits: [400, 'Write the year with four digits'],
  birth_date_invalid: [400, 'A birth date lies between 1900 and today'],
  time_invalid: [400, 'A time of day looks like 08:00'],
  given_at_out_of_range: [
    400,
    "givenAt must be between the request's resolvedAt and the current time",
  ],
  period_invalid: [400, 'The end must come after the start'],
  shift_too_long: [400, 'A shift lasts at most 31 days'],
  timeout_out_of_range: [400, 'The timeout is a whole number of seconds from 20 to 60'],
  interval_invalid: [400, 'The least interval is a number of hours above 0, up to a year'],
  dose_not_a_number: [400, 'A dose is a plain number'],
  dose_fraction: [400, 'Write a fraction as a decimal, such as 0.5'],
  dose_has_unit: [400, 'Give the number alone, without a unit'],
  dose_not_positive: [400, 'A dose must be greater than 0'],
  dose_too_precise: [400, 'A dose has at most four decimals'],
  dose_too_large: [400, 'This dose is too large'],
  dose_ambiguous: [400, 'This number has two readings; write 5.000 as 5000 or as 5'],
  dose_range_invalid: [400, 'The highest dose must be above the dose'],
  unit_mismatch: [400, "The unit is not the prescription's"],
  barcode_invalid: [400, 'This is not a product barcode'],
  record_id_invalid: [400, 'A record id holds only letters, digits, dashes and dots'],
  checks_incomplete: [400, 'All five items must be ticked'],
  photo_invalid: [400, 'This is not a JPEG, PNG or WebP image'],
  photo_unavailable: [400, 'A photo is missing or too old; take it again'],
  cursor_invalid: [400, 'This is not a cursor that the server gave'],
  sign_in_failed: [401, 'Sign-in failed'],
  signed_out: [401, 'Sign in first'],
  coordinator_only: [403, 'Only a coordinator can do this'],
  requester_only: [403, 'Only the requester can do this'],
  checker_only: [403, 'Only the person who accepted the request can do this'],
  own_request: [403, 'You cannot check your own request'],
  not_found: [404, 'Not found'],
  same_device: [409, 'The device that sent a request cannot check it'],
  already_taken: [409, 'Already taken'],
  offer_ended: [409, 'This request is not offered to you now'],
  request_closed: [409, 'This request is closed'],
  idempotency_mismatch: [409, 'This key was already used for another request'],
  prescription_unavailable: [409, 'This prescription is not active and high-risk'],
  prescription_changed: [409, 'The prescription or the client changed'],
  warning_unseen: [409, 'There is a warning that you have not seen'],
  pack_expired: [409, 'An expired pack cannot be approved'],
  not_approved: [409, 'This request was not approved'],
  already_recorded: [409, 'Another answer is already recorded'],
  nothing_to_store: [409, 'This request has no record entry'],
  already_member: [409, 'This person is already in the team'],
  account_disabled: [409, 'This account is disabled'],
  last_coordinator: [409, 'A team keeps at least one coordinator'],
  team_full: [409, 'A team has at most 500 members'],
  order_outdated: [409, 'The order must name each member once'],
  record_id_taken: [409, 'Another client of this team has this record id'],
  record_birth_date_differs: [409, 'The care record has another birth date for this record id'],
  too_large: [413, 'The body is too large'],
  unsupported_media: [415, 'This content type is not accepted here'],
  too_many_attempts: [429, 'Too many attempts; wait a while'],
  rate_limited: [429, 'Too many calls; wait a moment'],
  internal: [500, 'Something went wrong on the server'],
  not_available: [501, 'Not available on this backend'],
  unavailable: [503, 'The server cannot answer now; try again'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

export function isRefusalCode(text: unknown): text is RefusalCode {
  return typeof text === 'string' && Object.hasOwn(REFUSALS, text);
}

export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly field?: string,
    /** The request that a reused idempotency key already made. */
    readonly requestId?: string
  ) {
    const [status, message] = REFUSALS[code];
    super(field ? `${field}: ${message}` : message);
    this.status = status;
  }

  toJSON(): { code: RefusalCode; message: string; field?: string; requestId?: string } {
    const { code, message, field, requestId } = this;
    return { code, message, field, requestId };
  }
}
