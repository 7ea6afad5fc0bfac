import { Refusal } from '@duovink/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isPassing } from '../database/errors';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_INVALID_JSON_BODY') return new Refusal('invalid_json');
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode === 415) return new Refusal('unsupported_media');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid_input');
  return new Refusal(isPassing(error) ? 'unavailable' : 'internal');
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'a call failed');
  void reply
    .code(refusal.status)
    .removeHeader('content-disposition')
    .type('application/json')
    .send(refusal.toJSON());
}
