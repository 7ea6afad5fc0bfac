import type * as z from 'zod';

/**
 * Who may call. `member` and `coordinator` are of the team that owns the path's `:id`;
 * `involved` is decided for each request by the rules in access.ts.
 */
export type Access = 'anyone' | 'signed-in' | 'member' | 'coordinator' | 'involved';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint {
  summary: string;
  route: `${Method} /${string}`;
  access: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file of at most this many bytes. */
  upload?: number;
  /** Without an answer or a download, the status is 204. */
  answer?: z.ZodType;
  /** The answer is a file of this media type. */
  download?: string;
  /** The status is 201. */
  creates?: true;
}

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
