import {
  endpoints,
  fillPath,
  isRefusalCode,
  SECOND,
  splitRoute,
  successStatus,
  type Endpoint,
  type EndpointName,
} from '@duovink/core';
import axios, { type AxiosResponse, type CreateAxiosDefaults } from 'axios';
import { BackendError, type Backend, type CallInput, type CallResult } from '../services/backend';

const CALL_TIMEOUT_MS = 10 * SECOND;
const FILE_TIMEOUT_MS = 60 * SECOND;

function refusalIn({ status, data, headers, config }: AxiosResponse): BackendError {
  const isJsonAsBytes =
    config.responseType === 'arraybuffer' && String(headers['content-type']).includes('json');
  const body = isJsonAsBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
  // Without one of our codes, it came from a proxy or a Wi-Fi portal and not from the server.
  if (!isRefusalCode(body?.code)) return new BackendError('no_connection');
  return new BackendError(body.code, { status, field: body.field, requestId: body.requestId });
}

function answerIn(response: AxiosResponse, endpoint: Endpoint): unknown {
  const isOurFile = !endpoint.download || response.headers['content-type'] === endpoint.download;
  if (response.status !== successStatus(endpoint) || !isOurFile) throw refusalIn(response);
  if (!endpoint.answer) return endpoint.download && response.data;
  const answer = endpoint.answer.safeParse(response.data);
  if (!answer.success) throw new BackendError('no_connection');
  return answer.data;
}

export function createHttpBackend(serverUrl: string, options: CreateAxiosDefaults = {}): Backend {
  const client = axios.create({ baseURL: `${serverUrl}/api`, validateStatus: null, ...options });

  async function call<Name extends EndpointName>(
    name: Name,
    input: CallInput<Name>,
    token?: string
  ): Promise<CallResult<Name>> {
    const endpoint: Endpoint = endpoints[name];
    const { method, path } = splitRoute(endpoint);
    const response = await client
      .request({
        method,
        url: fillPath(path, input),
        params: input.query,
        data: input.body,
        timeout: endpoint.upload || endpoint.download ? FILE_TIMEOUT_MS : CALL_TIMEOUT_MS,
        responseType: endpoint.download ? 'arraybuffer' : 'json',
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': input.idempotencyKey,
          'Content-Type': endpoint.upload ? 'application/octet-stream' : 'application/json',
        },
      })
      .catch(() => {
        throw new BackendError('no_connection');
      });
    return answerIn(response, endpoint) as CallResult<Name>;
  }

  return { call };
}
