import type { ErrorAnswer } from '@yawstring/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal, type RefusalKind } from '../application/refusal.ts';

const STATUS: Record<RefusalKind, number> = {
  invalid: 400,
  unknown_caller: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  gone: 410,
  too_large: 413,
  too_often: 429,
  unavailable: 503,
};

function describe(error: FastifyError): [status: number, answer: ErrorAnswer] {
  if (error instanceof Refusal)
    return [STATUS[error.kind], { code: error.code, message: error.message, field: error.field }];
  const [issue] = error.validation ?? [];
  if (issue)
    return [
      400,
      {
        code: 'invalid',
        message: issue.message ?? error.message,
        field: issue.instancePath.split('/')[1] || undefined,
      },
    ];
  if (error.statusCode && error.statusCode < 500) {
    return [
      error.statusCode,
      { code: error.statusCode === 413 ? 'too_large' : 'invalid', message: error.message },
    ];
  }
  return [
    500,
    { code: 'server_error', message: 'The server had a problem. Try again in a moment.' },
  ];
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const [status, answer] = describe(error);
  // Only the stack is logged: a database error's other fields quote the row.
  if (status >= 500)
    request.log.error(
      { stack: error.stack, cause: (error.cause as Error | undefined)?.message },
      error.message,
    );
  void reply.status(status).type('application/json').send(answer);
}
