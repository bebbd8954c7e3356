import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import type {
  HttpRequest,
  HttpResponse,
  Platform,
} from '../../../src/platform';
import { EMPTY_CASE_FORM } from '../../../src/services/features/cases/caseForm';
import { waitUntil } from '../../support/waitUntil';

type SendRequest = (request: HttpRequest) => Promise<HttpResponse>;

/**
 * Pass `options` to `createDevice`. While `handleRequest` is set, it responds to that device's uploads and downloads.
 */
export function createMediaInterceptor() {
  const interceptor = {
    requestCount: 0,
    handleRequest: null as
      | ((request: HttpRequest, forward: SendRequest) => Promise<HttpResponse>)
      | null,
    options: {
      overridePlatform: ({ transport }: Platform) => ({
        transport: {
          ...transport,
          sendRequest(request: HttpRequest) {
            const isMedia = /^\/media(\/[^/]+)?$/.test(
              new URL(request.url).pathname,
            );
            interceptor.requestCount += Number(isMedia);
            return isMedia && interceptor.handleRequest
              ? interceptor.handleRequest(request, transport.sendRequest)
              : transport.sendRequest(request);
          },
        },
      }),
    },
  };
  return interceptor;
}

export const respondWithStatus = (status: number) => async () => ({
  status,
  body: new Uint8Array(),
});

export const listFileNames = (device: HeadlessDevice) =>
  device.disk.listKeys('files');

export const waitForFileCount = (device: HeadlessDevice, fileCount: number) =>
  waitUntil(() => listFileNames(device).length === fileCount);

export const CASE_CONTENT = {
  kind: 'case',
  details: { ...EMPTY_CASE_FORM, title: 'Rhythm strip', tags: [] },
} as const;
