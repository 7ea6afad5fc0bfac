import {
  endpointEntries,
  idSchema,
  Refusal,
  splitRoute,
  successStatus,
  validate,
  type Endpoint,
} from '@duovink/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { findCaller, type Caller } from '../auth/repository';
import type { Context } from '../context';
import { authorise } from './access';
import type { Download, Handlers } from './handlers';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
    teamId: string | null;
  }
}

type Request = FastifyRequest<{ Params: Record<string, string> }>;

function send(reply: FastifyReply, endpoint: Endpoint, answer: unknown): FastifyReply {
  reply.code(successStatus(endpoint));
  if (!endpoint.download) return reply.send(endpoint.answer ? answer : undefined);
  const { content, fileName } = answer as Download;
  if (fileName) reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return reply.type(endpoint.download).send(content);
}

function acceptJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // A POST without a body is fine, whatever content type its sender gave it.
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else if (/^application\/json\b/i.test(request.headers['content-type'] ?? ''))
      void parseJson(request, body, done);
    else done(new Refusal('unsupported_media'));
  });
}

/** A file is judged by its bytes, not by the type that it claims. */
function acceptFiles(app: FastifyInstance): void {
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
}

/** Makes one route for each endpoint of the contract. There is no other way to add one under /api. */
export async function registerApi(
  app: FastifyInstance,
  { db, clock, settings }: Context,
  handlers: Handlers
): Promise<void> {
  app.decorateRequest('caller', null).decorateRequest('teamId', null);
  app.removeAllContentTypeParsers();
  const countCall = app.createRateLimit({
    max: settings.CALLS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: (request) => request.caller?.sessionId ?? request.ip,
  });

  async function admit(endpoint: Endpoint, request: Request, reply: FastifyReply): Promise<void> {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    const token =
      endpoint.access !== 'anyone' &&
      /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = token ? await findCaller(db, token, clock.now()) : null;
    const rate = await countCall(request);
    if (!rate.isAllowed && rate.isExceeded) {
      reply.header('retry-after', rate.ttlInSeconds);
      throw new Refusal('rate_limited');
    }
    for (const [name, text] of Object.entries(request.params)) {
      const id = idSchema.safeParse(text).data;
      if (!id) throw new Refusal(request.caller ? 'not_found' : 'signed_out');
      request.params[name] = id;
    }
    request.teamId = await authorise(db, endpoint, request.caller, request.params.id);
  }

  function bodyOf({ body, upload }: Endpoint, request: Request): unknown {
    if (upload) return request.body ?? Buffer.alloc(0);
    return body && validate(body, request.body ?? {});
  }

  for (const uploads of [false, true]) {
    await app.register(async (scope) => {
      (uploads ? acceptFiles : acceptJson)(scope);
      for (const [name, endpoint] of endpointEntries.filter(
        ([, { upload }]) => !!upload === uploads
      )) {
        const { method, path } = splitRoute(endpoint);
        const handle = handlers[name] as (call: object) => Promise<unknown>;
        scope.route<{ Params: Record<string, string> }>({
          method,
          url: `/api${path}`,
          bodyLimit: endpoint.upload,
          exposeHeadRoute: false,
          // Before the body is read, so that a stranger cannot make us take in a large one.
          onRequest: (request, reply) => admit(endpoint, request, reply),
          handler: async (request, reply) => {
            const { caller, teamId, params, headers } = request;
            const query =
              endpoint.query && validate(endpoint.query, withoutBlanks(request.query as object));
            return send(
              reply,
              endpoint,
              await handle({
                caller,
                teamId,
                params,
                headers,
                query,
                body: bodyOf(endpoint, request),
                address: request.ip,
              })
            );
          },
        });
      }
    });
  }
}

/** "?status=" means no filter. */
function withoutBlanks(query: object): object {
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));
}
