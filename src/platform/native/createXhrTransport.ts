import type { HttpRequest, HttpResponse, Transport } from '../network';
import { openWebSocket } from './openWebSocket';

function sendRequest(
  request: HttpRequest,
  uploadCountsPerByte: number,
): Promise<HttpResponse> {
  const { method, url, headers, body, signal, onProgress } = request;

  return new Promise((resolve, reject) => {
    // The URL is left out of errors because its query can hold search text.
    const rejectRequest = (reason: string) =>
      reject(new Error(`request failed: method=${method} reason=${reason}`));
    if (signal.aborted) {
      rejectRequest('aborted');
      return;
    }

    const xhr = new XMLHttpRequest();
    const abortRequest = () => xhr.abort();
    signal.addEventListener('abort', abortRequest);
    xhr.onloadend = () => signal.removeEventListener('abort', abortRequest);
    xhr.onabort = () => rejectRequest('aborted');
    xhr.onerror = () => rejectRequest('network');
    xhr.ontimeout = () => rejectRequest('timeout');
    xhr.onload = () =>
      resolve({ status: xhr.status, body: new Uint8Array(xhr.response ?? 0) });
    if (onProgress) {
      xhr.upload.onprogress = ({ loaded, total }) =>
        onProgress('upload', loaded / uploadCountsPerByte, Math.max(total, 0));
      xhr.onprogress = ({ loaded, total }) =>
        onProgress('download', loaded, Math.max(total, 0));
    }

    xhr.open(method, url);
    xhr.responseType = 'arraybuffer';
    // React Native stores and sends cookies unless this is false.
    xhr.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.send(body as string | Uint8Array<ArrayBuffer> | undefined);
  });
}

/**
 * Uses XMLHttpRequest because `fetch` reports no upload progress.
 * `uploadCountsPerByte` is the amount by which one uploaded byte raises a progress event's `loaded`.
 */
export function createXhrTransport({
  uploadCountsPerByte = 1,
} = {}): Transport {
  return {
    sendRequest: request => sendRequest(request, uploadCountsPerByte),
    openSocket: openWebSocket,
  };
}
