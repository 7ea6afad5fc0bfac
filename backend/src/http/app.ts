import { LIMITS, Refusal } from '@duovink/core';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { registerApi } from './api';
import { answerError } from './errors';
import type { Handlers } from './handlers';
import { openApiDocument } from './openapi';

const CONTENT_POLICY = {
  'default-src': ["'self'"],
  // The barcode reader is WebAssembly, and React Native Web writes its styles into the page.
  'script-src': ["'self'", "'wasm-unsafe-eval'"],
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'connect-src': ["'self'", 'data:', 'blob:'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'frame-ancestors': ["'none'"],
};

async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  await app.register(staticFiles, {
    root,
    preCompressed: true,
    wildcard: false,
    cacheControl: false,
  });
  app.addHook('onSend', async (request, reply) => {
    const isNamedByContent = reply.statusCode < 400 && /^\/(_expo|assets)\//.test(request.url);
    reply
      .header('vary', 'accept-encoding')
      .header(
        'cache-control',
        isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache'
      );
  });
  // Any other page is one of the app's own screens.
  app.get('/*', async (request, reply) => {
    if (/^\/(api|_expo|assets)\//.test(request.url)) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}

export async function createHttpApp(
  context: Context,
  handlers: Handlers,
  webFolder?: string
): Promise<FastifyInstance> {
  const { settings, log } = context;
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own lines hold the URL, and with it search terms.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 120_000,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    frameworkErrors: answerError,
  });

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions, caller } = request;
    const level = method === 'GET' && reply.statusCode < 400 ? 'debug' : 'info';
    request.log[level](
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: caller?.user.id,
      },
      'call'
    );
    done();
  });

  if (settings.PUBLIC_URL) {
    await app.register(cors, {
      origin: [new URL(settings.PUBLIC_URL).origin],
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 600,
    });
  }
  await app.register(rateLimit, { global: false });
  await registerApi(app, context, handlers);
  let openApi: string | undefined;
  app.get('/api/openapi.json', (_request, reply) =>
    reply.type('application/json').send((openApi ??= JSON.stringify(openApiDocument())))
  );
  if (webFolder) await app.register((scope) => serveWebApp(scope, webFolder));
  return app;
}
