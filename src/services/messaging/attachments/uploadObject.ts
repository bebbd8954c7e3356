import {
  decodeUtf8,
  mediaObjectSchema,
  parseInput,
  parseJson,
} from '@wardline/protocol';
import type { ApiClient, ApiRequest } from '../../infrastructure/api/apiClient';
import type { MessageRef } from '../model/types';

/** Resolves to the object key. */
export async function uploadObject(
  api: ApiClient,
  { conversationId, messageId }: MessageRef,
  body: Uint8Array,
  onProgress?: ApiRequest['onProgress'],
): Promise<string> {
  const response = await api.sendRequest({
    method: 'POST',
    path: `/media?conversationId=${conversationId}&messageId=${messageId}`,
    body,
    onProgress,
  });
  return parseInput(
    mediaObjectSchema,
    parseJson(decodeUtf8(response)),
    'unavailable',
  ).objectKey;
}
