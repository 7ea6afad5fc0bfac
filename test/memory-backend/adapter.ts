import {
  endpointEntries,
  Refusal,
  requireRole,
  splitRoute,
  successStatus,
  validate,
  type Endpoint,
  type EndpointName,
} from '@duovink/core';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { accountHandlers } from './account';
import { clientHandlers } from './clients';
import { found, type Handlers, type Memory } from './memory';
import { requestHandlers } from './requests';
import { runOnOpenRequests } from './rules';
import { teamHandlers } from './teams';

/** What goes wrong with the next call of an endpoint. After a lost reply, the call did take effect. */
export type Faults = Map<EndpointName, Refusal | 'timeout' | 'lost_reply'>;

const ROUTES = endpointEntries.map(([name, endpoint]) => ({
  name,
  endpoint,
  pattern: new RegExp(`^${endpoint.route.replace(/:\w+/g, '([^/]+)')}$`, 'i'),
  paramNames: splitRoute(endpoint)
    .path.split('/')
    .filter((part) => part.startsWith(':'))
    .map((part) => part.slice(1)),
}));

function teamOwning(memory: Memory, id: string): string {
  return memory.clients.get(memory.prescriptions.get(id)?.clientId ?? id)?.teamId ?? id;
}

/** Answers at the level of HTTP, so that the app's real client runs against it. */
export function createAdapter(memory: Memory, faults: Faults): AxiosAdapter {
  const handlers: Handlers = {
    ...accountHandlers(memory),
    ...teamHandlers(memory),
    ...clientHandlers(memory),
    ...requestHandlers(memory),
  };

  function answer(
    name: EndpointName,
    { access, body, query }: Endpoint,
    params: Record<string, string>,
    config: InternalAxiosRequestConfig
  ): unknown {
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    const session = memory.sessions.get(token);
    if (access !== 'anyone' && !session) throw new Refusal('signed_out');
    if (access === 'member' || access === 'coordinator')
      requireRole(
        access,
        memory.placeOf(teamOwning(memory, found(params.id)), found(session).user.id)?.role
      );
    const handle = handlers[name] as ((call: object) => unknown) | undefined;
    if (!handle) throw new Refusal('not_available');
    const result = handle({
      ...params,
      session,
      token,
      key: config.headers['Idempotency-Key'],
      upload: config.data,
      body: body && validate(body, JSON.parse(config.data ?? '{}')),
      query: query && validate(query, config.params ?? {}),
    });
    if (config.method !== 'get') runOnOpenRequests(memory);
    return result;
  }

  return async (config) => {
    const line = `${config.method} ${config.url}`;
    const { name, endpoint, pattern, paramNames } = found(
      ROUTES.find((route) => route.pattern.test(line))
    );
    const params = Object.fromEntries(
      paramNames.map((param, index) => [param, found(pattern.exec(line)?.[index + 1])])
    );
    const fault = faults.get(name);
    faults.delete(name);
    const timeout = new AxiosError('timeout', AxiosError.ETIMEDOUT);
    try {
      if (fault && fault !== 'lost_reply') throw fault === 'timeout' ? timeout : fault;
      const result = answer(name, endpoint, params, config);
      if (fault) throw timeout;
      return {
        config,
        statusText: '',
        status: successStatus(endpoint),
        headers: { 'content-type': endpoint.download },
        data: endpoint.download ? result : JSON.stringify(result),
      };
    } catch (error) {
      if (error instanceof Refusal)
        return { config, statusText: '', status: error.status, headers: {}, data: error.toJSON() };
      throw error;
    }
  };
}
