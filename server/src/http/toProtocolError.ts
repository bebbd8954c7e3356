import { createFieldError, ProtocolError } from '@wardline/protocol';
import type { FastifyError } from 'fastify';
import { isDatabaseUnavailable } from '../database/connection';

/** Maps any error to a stable code. A foreign error's message is dropped, because it can quote the request. */
export function toProtocolError(error: unknown): ProtocolError {
  if (error instanceof ProtocolError) {
    return error;
  }
  const { code = '', statusCode = 500 }: Partial<FastifyError> = Object(error);
  switch (code) {
    case 'FST_ERR_BAD_URL':
    case 'FST_ERR_MAX_PARAM_LENGTH':
      return createFieldError(
        'invalid_request',
        'path',
        'expected a valid URL path',
      );
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return createFieldError(
        'payload_too_large',
        'body',
        'exceeds the size limit of this route',
      );
    case 'HPE_HEADER_OVERFLOW':
      return createFieldError(
        'payload_too_large',
        'headers',
        'exceed the size limit',
      );
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return createFieldError(
        'unsupported_media_type',
        'content-type',
        'not supported by this route',
      );
    case 'ERR_HTTP_REQUEST_TIMEOUT':
      return new ProtocolError(
        'request_timeout',
        'request was not received in time',
      );
  }
  if (String(code).startsWith('HPE_')) {
    return new ProtocolError('invalid_request', 'request is not valid HTTP');
  }
  if (statusCode < 500) {
    return createFieldError(
      'invalid_request',
      'body',
      'malformed or incomplete',
    );
  }
  return isDatabaseUnavailable(error)
    ? new ProtocolError('unavailable', 'database is unavailable')
    : new ProtocolError('internal_error', 'internal server error');
}
