import { fieldMessage, type ErrorBody } from '@watchround/core/errors';
import { languageOf, translator, type TextKey } from '@watchround/core/translate';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { Refusal } from './refusal';

const MAX_FIELDS_NAMED = 50;

export class BadInput extends Error {
  constructor(readonly issues: z.core.$ZodIssue[]) {
    super('bad input');
  }
}

/** Only these parts: a database error's `detail` would put row values in the log. */
export const loggable = (error: unknown): object =>
  error instanceof Error
    ? { reason: error.message, stack: error.stack }
    : { reason: String(error) };

export function replyWithError(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const t = translator(languageOf(request.headers['accept-language']));
  const send = (status: number, code: TextKey, extra?: Partial<ErrorBody>) =>
    reply
      .code(status)
      .type('application/json')
      .send({ code, message: t(code), ...extra });

  if (error instanceof BadInput) {
    // Reversed, so that a field's first problem is the one that stays.
    const issues = error.issues.slice(0, MAX_FIELDS_NAMED).reverse();
    const fields = issues.map((issue) => [issue.path.join('.'), fieldMessage(t, issue.message)]);
    return send(400, 'error.badInput', { fields: Object.fromEntries(fields) });
  }
  if (error instanceof Refusal) {
    const message = t(error.code, error.params);
    return send(error.status, error.code, {
      message,
      ...(error.field && { fields: { [error.field]: message } }),
    });
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode < 500)
    return send(statusCode, statusCode === 413 ? 'error.tooLarge' : 'error.unreadable');
  request.log.error({ ...loggable(error), route: request.routeOptions.url }, 'request failed');
  return send(500, 'error.server');
}
