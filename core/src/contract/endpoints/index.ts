import type * as z from 'zod';
import { accountEndpoints } from './account';
import { clientEndpoints } from './clients';
import type { Endpoint, Method } from './endpoint';
import { oversightEndpoints } from './oversight';
import { requestEndpoints } from './requests';
import { teamEndpoints } from './teams';

export * from './endpoint';

/** The whole HTTP interface. Routes, OpenAPI and the app's client are all made from this table. */
export const endpoints = {
  ...accountEndpoints,
  ...teamEndpoints,
  ...clientEndpoints,
  ...requestEndpoints,
  ...oversightEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

export const endpointEntries = Object.entries(endpoints) as [EndpointName, Endpoint][];

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<Name extends EndpointName> = Record<
  ParamNames<Endpoints[Name]['route']>,
  string
>;

type Schema<Name extends EndpointName, Part extends keyof Endpoint> =
  Endpoints[Name] extends Record<Part, infer Found> ? Found : z.ZodVoid;

/** A body or query as a caller writes it. */
export type Sent<Name extends EndpointName, Part extends 'body' | 'query' = 'body'> = z.input<
  Schema<Name, Part>
>;
/** A body or query after validation. */
export type Parsed<Name extends EndpointName, Part extends 'body' | 'query' = 'body'> = z.output<
  Schema<Name, Part>
>;
export type Answer<Name extends EndpointName> = z.output<Schema<Name, 'answer'>>;

export function splitRoute({ route }: Endpoint): { method: Method; path: string } {
  const [method, path] = route.split(' ') as [Method, string];
  return { method, path };
}

export function fillPath(path: string, params: Record<string, unknown>): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

export function successStatus({ creates, answer, download }: Endpoint): number {
  if (creates) return 201;
  return answer || download ? 200 : 204;
}
