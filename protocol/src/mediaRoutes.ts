import { z } from 'zod';
import { idSchema } from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';

/** The query string of `POST /media`, whose body is `application/octet-stream`. */
export const mediaUploadQuerySchema = z.object({
  conversationId: idSchema,
  messageId: idSchema,
});
/** The response of `POST /media`, and the path parameters of `GET /media/:objectKey`. */
export const mediaObjectSchema = z.object({ objectKey: idSchema });

export const mediaRoutes = {
  getMediaStatus: defineRoute(
    'GET',
    '/media/:objectKey/status',
    'Check that the server still has an upload',
    mediaObjectSchema,
    z.object({ isStored: z.boolean() }),
  ),
  confirmMediaDownload: defineRoute(
    'PUT',
    '/media/:objectKey/receipt',
    'Report that this device has stored a downloaded photo',
    mediaObjectSchema,
    emptySchema,
  ),
};
