import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error.js';

/** Answers a path that the router cannot decode, which reaches no exception filter. */
export function handleRouterError(
  _error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = new ApiError('invalid_request', 'url: must be percent-encoded UTF-8', {
    field: 'url',
  });
  void reply.status(apiError.statusCode).send(apiError.toBody());
}

/** Answers a request that Node's HTTP parser rejects, for which only the socket exists. */
export function handleParserError(error: ConnectionError, socket: Socket): void {
  const apiError = toApiError(error);
  const body = JSON.stringify(apiError.toBody());
  const responseLines = [
    `HTTP/1.1 ${apiError.statusCode} ${STATUS_CODES[apiError.statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  // A timeout gets no 4xx, because the app retries a closed connection but drops a rejected write.
  if (socket.writable && error.code !== 'ERR_HTTP_REQUEST_TIMEOUT') {
    socket.write(responseLines.join('\r\n'));
  }
  socket.destroy();
}

function toApiError({ code }: ConnectionError): ApiError {
  if (code === 'HPE_HEADER_OVERFLOW') {
    const message = `url: must not exceed ${maxHeaderSize} bytes together with the headers`;
    return new ApiError('payload_too_large', message, { field: 'url' });
  }
  return new ApiError('invalid_request', `The request is not valid HTTP (${code})`);
}
