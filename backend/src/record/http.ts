import { SECOND } from '@duovink/core';
import { rootCause } from '../database/errors';
import { RecordError } from './care-record';

export interface Reply {
  status: number;
  /** Null for an empty body, undefined for one that is not JSON. */
  json: unknown;
  retryAfterMs?: number;
}

function parse(text: string): unknown {
  if (text.trim() === '') return null;
  try {
    return JSON.parse(text) ?? undefined;
  } catch {
    return undefined;
  }
}

function retryAfterMs(header: string | null): number | undefined {
  const wait = /^\d+$/.test(header ?? '')
    ? Number(header) * SECOND
    : Date.parse(header ?? '') - Date.now();
  return wait > 0 ? wait : undefined;
}

/** Follows no redirect, since one may lead to a sign-in page that answers 200. */
export async function exchange(url: string, init: RequestInit): Promise<Reply> {
  try {
    const response = await fetch(url, { ...init, redirect: 'manual' });
    return {
      status: response.status,
      json: parse(await response.text()),
      retryAfterMs: retryAfterMs(response.headers.get('retry-after')),
    };
  } catch (error) {
    const { code, name } = rootCause(error);
    throw new RecordError('unreachable', `no answer (${typeof code === 'string' ? code : name})`);
  }
}

export function failureOf({ status, retryAfterMs: wait }: Reply): RecordError {
  const said = `HTTP ${status}`;
  if (status === 401 || status === 403) return new RecordError('not_authorised', said);
  if (status >= 500 || status === 408 || status === 429)
    return new RecordError('unreachable', said, wait);
  return status >= 400
    ? new RecordError('refused', said)
    : new RecordError('not_fhir', `${said}, but not the FHIR answer that was due`);
}
