import {
  decodeUtf8,
  errorResponseSchema,
  parseInput,
  parseJson,
  ProtocolError,
  REQUEST_TIMEOUT_MS,
  type RouteDefinition,
  type RouteName,
  type RouteOutput,
  type RouteRequest,
  routes,
  SECOND_MS,
} from '@wardline/protocol';
import type { HttpRequest, Platform } from '../../../platform';
import { NetworkError } from '../runtime/errors';
import { createEventChannel } from '../runtime/eventChannel';

/** 64 kbit/s: the share of each of two concurrent transfers on a 2G link. */
const MIN_BYTES_PER_SECOND = 8000;

export interface ApiRequest extends Pick<
  HttpRequest,
  'method' | 'body' | 'onProgress'
> {
  readonly path: string;
  /** The expected size of a large response. */
  readonly responseByteCount?: number;
}

/**
 * The longest interval without a progress event. A send buffer can hold a whole body, and nothing is reported while
 * it drains, so the interval includes the time to transfer `byteCount` bytes on the slowest supported link.
 */
function getIdleTimeoutMs(byteCount: number): number {
  return (
    REQUEST_TIMEOUT_MS +
    Math.floor(byteCount / MIN_BYTES_PER_SECOND) * SECOND_MS
  );
}

/** The only HTTP client. Calls reject with a `NetworkError`, or a `ProtocolError` when the server returns an error. */
export function createApiClient(
  { transport, clock }: Pick<Platform, 'transport' | 'clock'>,
  serverUrl: string,
) {
  const rejections = createEventChannel<ProtocolError>();
  let sessionToken: string | null = null;

  /** Resolves to the response body. */
  async function sendRequest({
    method,
    path,
    body,
    responseByteCount = 0,
    onProgress,
  }: ApiRequest): Promise<Uint8Array> {
    const requestToken = sessionToken;
    const abortController = new AbortController();
    const timeoutMs = getIdleTimeoutMs((body?.length ?? 0) + responseByteCount);
    const startTimeout = () =>
      clock.startTimer(() => abortController.abort(), timeoutMs);
    let cancelTimeout = startTimeout();
    const response = await transport
      .sendRequest({
        method,
        url: serverUrl + path,
        headers: {
          ...(requestToken && { authorization: `Bearer ${requestToken}` }),
          ...(body && {
            'content-type':
              typeof body === 'string'
                ? 'application/json'
                : 'application/octet-stream',
          }),
        },
        body,
        signal: abortController.signal,
        onProgress(...progress) {
          cancelTimeout();
          cancelTimeout = startTimeout();
          onProgress?.(...progress);
        },
      })
      .catch(() => {
        throw new NetworkError(
          abortController.signal.aborted ? 'timeout' : 'unreachable',
          `${method} ${path}`,
        );
      })
      .finally(() => cancelTimeout());
    if (response.status >= 200 && response.status < 300) {
      return response.body;
    }

    // A proxy in front of the server responds without the protocol's error body.
    const details = errorResponseSchema.safeParse(
      parseJson(decodeUtf8(response.body)),
    ).data?.error;
    const error = details
      ? new ProtocolError(details.code, details.message, details)
      : new ProtocolError(
          response.status === 413 ? 'payload_too_large' : 'unavailable',
          `unexpected response: status=${response.status}`,
        );
    if (requestToken === sessionToken) {
      rejections.emitEvent(error);
    }
    throw error;
  }

  async function callRoute<Name extends RouteName>(
    name: Name,
    input: RouteRequest<Name>,
  ): Promise<RouteOutput<Name>> {
    const {
      method,
      path: pathTemplate,
      output,
    }: RouteDefinition = routes[name];
    const bodyFields: Record<string, unknown> = { ...input };
    const path = pathTemplate.replace(
      /:(\w+)/g,
      (_match, parameter: string) => {
        const value = encodeURIComponent(String(bodyFields[parameter]));
        bodyFields[parameter] = undefined;
        return value;
      },
    );
    const body =
      method === 'POST' || method === 'PUT'
        ? JSON.stringify(bodyFields)
        : undefined;
    const responseBody = await sendRequest({ method, path, body });
    return parseInput(
      output,
      parseJson(decodeUtf8(responseBody)),
      'unavailable',
    ) as RouteOutput<Name>;
  }

  return {
    sendRequest,
    callRoute,
    onRejection: rejections.addListener,
    setSessionToken(token: string | null): void {
      sessionToken = token;
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
