import {
  IMPORT_CAUSES,
  isRefusalCode,
  REFUSALS,
  type ImportCause,
  type ImportReport,
  type RefusalCode,
} from '@duovink/core';

export type Problem = ImportReport['problems'][number];

export function problem(
  code: ImportCause | RefusalCode,
  { row = null, column = null, value = null }: Partial<Problem> = {}
): Problem {
  return {
    row,
    column,
    value: value?.slice(0, 80) || null,
    code,
    message: isRefusalCode(code) ? REFUSALS[code][1] : IMPORT_CAUSES[code],
  };
}
