import type { Answer, EndpointName, Endpoints, Params, Parsed } from '@duovink/core';
import type { IncomingHttpHeaders } from 'node:http';
import type { Readable } from 'node:stream';
import type { Caller } from '../auth/repository';

export interface Download {
  content: Buffer | Readable;
  fileName?: string;
}

type When<Name extends EndpointName, Trait, Then, Else> = Endpoints[Name] extends Trait
  ? Then
  : Else;

/** A call that has passed its endpoint's access rule and schemas. */
export interface Call<Name extends EndpointName> {
  caller: When<Name, { access: 'anyone' }, null, Caller>;
  /** The team in which the caller's role was checked. */
  teamId: When<Name, { access: 'member' | 'coordinator' }, string, null>;
  params: Params<Name>;
  query: Parsed<Name, 'query'>;
  body: When<Name, { upload: number }, Buffer, Parsed<Name>>;
  headers: IncomingHttpHeaders;
  address: string;
}

export type Handlers<Names extends EndpointName = EndpointName> = {
  [Name in Names]: (
    call: Call<Name>
  ) => Promise<When<Name, { download: string }, Download, Answer<Name>>>;
};
