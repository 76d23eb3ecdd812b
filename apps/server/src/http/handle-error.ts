import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@pixmill/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { TaskError } from '../imaging/task-error';
import { ApiError } from './api-error';

function createErrorResponse(error: FastifyError | ApiError | TaskError, requestId: string): ErrorResponse {
  if (error instanceof ApiError || error instanceof TaskError) return { errorCode: error.code, message: error.message };
  // Fastify refuses a request that fails validation or whose body it cannot parse with a 4xx status.
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return { errorCode: 'INVALID_REQUEST', message: error.message };
  }
  return { errorCode: 'INTERNAL', message: `unexpected error; the server log has it under reqId ${requestId}` };
}

export function handleError(
  error: FastifyError | ApiError | TaskError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = createErrorResponse(error, request.id);
  if (response.errorCode === 'INTERNAL') request.log.error({ err: error }, 'request failed');
  void reply.code(HTTP_STATUS_BY_ERROR_CODE[response.errorCode]).send(response);
}
