import type { Answer, EndpointName, Endpoints, Params, RefusalCode, Sent } from '@duovink/core';

/** The path's parameters, beside whatever else the call takes. */
export type CallInput<Name extends EndpointName> = Params<Name> & {
  query?: Sent<Name, 'query'>;
  body?: Endpoints[Name] extends { upload: number } ? ArrayBuffer : Sent<Name>;
  idempotencyKey?: string;
};

export type CallResult<Name extends EndpointName> = Endpoints[Name] extends { download: string }
  ? ArrayBuffer
  : Answer<Name>;

export interface Backend {
  /** Resolves only with an answer that fits the contract. Anything else is a BackendError. */
  call<Name extends EndpointName>(
    name: Name,
    input: CallInput<Name>,
    token?: string
  ): Promise<CallResult<Name>>;
}

/** The backend, as one signed-in person. */
export type Api = <Name extends EndpointName>(
  name: Name,
  input: CallInput<Name>
) => Promise<CallResult<Name>>;

export type FailureCode = RefusalCode | 'no_connection';

export class BackendError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly details: { status?: number; field?: string; requestId?: string } = {}
  ) {
    super(code);
  }

  /** Nobody said no: the server may or may not have carried the call out. */
  get isUnanswered(): boolean {
    return this.code === 'no_connection' || this.code === 'unavailable';
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof BackendError ? error.code : 'internal';
}

export function isUnanswered(error: unknown): boolean {
  return error instanceof BackendError && error.isUnanswered;
}
