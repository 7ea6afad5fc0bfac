export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every duration that the rules use, in milliseconds. */
export const TIMING = {
  deadline: 180 * SECOND,
  escalation: 120 * SECOND,
  confirmation: 5 * SECOND,
  lookAgain: 2 * SECOND,
  ping: 15 * SECOND,
  silence: 35 * SECOND,
  availability: 12 * HOUR,
  recentRejection: HOUR,
  defaultInterval: HOUR,
  timeTolerance: HOUR,
  /** How long after `deadlineAt` the app shows an approval as permission to give the dose. */
  approvalValidity: HOUR,
  photoFreshness: HOUR,
} as const;

export const RECIPIENT_TIMEOUT_SEC = { least: 20, usual: 40, most: 60 } as const;

export const LIMITS = {
  textLength: 300,
  nameLength: 120,
  passwordLength: { least: 10, most: 200 },
  codeLength: 8,
  dose: 99_999_999,
  doseDecimals: 4,
  photos: 3,
  photoBytes: 5 * 1024 * 1024,
  importBytes: 10 * 1024 * 1024,
  importRows: 50_000,
  jsonBytes: 64 * 1024,
  frameBytes: 4 * 1024,
  pageSize: { usual: 50, most: 200 },
  teamSize: 500,
  shiftDays: 31,
} as const;
