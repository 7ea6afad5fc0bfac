import { endpointEntries, REFUSALS, splitRoute, successStatus, type Endpoint } from '@duovink/core';
import * as z from 'zod';

const errorSchema = z.object({
  code: z.enum(Object.keys(REFUSALS)),
  message: z.string(),
  field: z.string().optional(),
  requestId: z.string().optional(),
});

const describe = (schema: z.ZodType): z.core.JSONSchema.JSONSchema =>
  z.toJSONSchema(schema, { io: 'input' });
const asJson = (schema: z.ZodType): object => ({
  'application/json': { schema: describe(schema) },
});

function operation(operationId: string, endpoint: Endpoint): object {
  const { summary, route, access, query, body, upload, answer, download } = endpoint;
  const content = (answer && asJson(answer)) ?? (download && { [download]: {} });
  return {
    operationId,
    summary,
    description: `Access: ${access}.`,
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    parameters: [
      ...[...route.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string', format: 'uuid' },
      })),
      ...Object.entries((query && describe(query).properties) ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        schema,
      })),
    ],
    requestBody:
      (body && { content: asJson(body) }) ??
      (upload && { description: `At most ${upload} bytes.`, content: { '*/*': {} } }),
    responses: {
      [successStatus(endpoint)]: { description: 'Done', content },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of endpointEntries) {
    const { method, path } = splitRoute(endpoint);
    (paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`] ??= {})[method.toLowerCase()] = operation(
      name,
      endpoint
    );
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Duovink', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: { description: 'Refused; the code names the cause', content: asJson(errorSchema) },
      },
    },
  };
}
