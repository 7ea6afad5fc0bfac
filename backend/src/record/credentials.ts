import { SECOND } from '@duovink/core';
import * as z from 'zod';
import type { Settings } from '../settings';
import { RecordError } from './care-record';
import { exchange, failureOf } from './http';

export interface Credentials {
  token(signal: AbortSignal): Promise<string | undefined>;
  /** The record refused the token. */
  forget(): void;
}

const grantSchema = z.object({
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number().default(300),
});

/** A fixed token, or OAuth2 client credentials (RFC 6749, sections 2.3.1 and 4.4). */
export function credentialsFrom(settings: Settings): Credentials {
  const {
    CARE_RECORD_TOKEN_URL: url,
    CARE_RECORD_CLIENT_ID: id = '',
    CARE_RECORD_CLIENT_SECRET: secret = '',
    CARE_RECORD_SCOPE: scope,
  } = settings;
  let current: Promise<string> | undefined;
  let renewAt = 0;

  async function fetchToken(tokenUrl: string, signal: AbortSignal): Promise<string> {
    const reply = await exchange(tokenUrl, {
      method: 'POST',
      signal,
      headers: {
        accept: 'application/json',
        authorization: `Basic ${btoa(`${encodeURIComponent(id)}:${encodeURIComponent(secret)}`)}`,
      },
      body: new URLSearchParams({ grant_type: 'client_credentials', ...(scope && { scope }) }),
    });
    if (reply.status >= 500) throw failureOf(reply);
    const grant = grantSchema.safeParse(reply.json).data;
    if (!grant)
      throw new RecordError(
        'not_authorised',
        `the token address gave no token (HTTP ${reply.status})`
      );
    renewAt = performance.now() + grant.expires_in * SECOND * 0.9;
    return grant.access_token;
  }

  function forget(): void {
    renewAt = 0;
  }

  async function token(signal: AbortSignal): Promise<string | undefined> {
    if (!url) return settings.CARE_RECORD_TOKEN;
    if (performance.now() >= renewAt) {
      // Calls that come meanwhile wait for this same token.
      renewAt = Infinity;
      current = fetchToken(url, signal);
      current.catch(forget);
    }
    return current;
  }

  return { token, forget };
}
