import {
  errorResponseSchema,
  JOIN_PAGE_PATH,
  MAX_MEDIA_BYTES,
  MAX_TRANSFER_PART_BYTES,
  mediaObjectSchema,
  mediaUploadQuerySchema,
  PROTOCOL_VERSION,
  routes,
  SOCKET_PATH,
  transferPartSchema,
  type RouteDefinition,
} from '@wardline/protocol';
import { z } from 'zod';

interface DocumentedRoute extends Omit<RouteDefinition, 'output'> {
  /** Null for a binary response. */
  readonly output: z.ZodType | null;
  readonly hasBinaryBody?: boolean;
  /** Of a binary body or response. */
  readonly maxByteCount?: number;
  readonly mediaType?: string;
}

function toBinaryContent({
  maxByteCount = MAX_MEDIA_BYTES,
  mediaType = 'application/octet-stream',
}: DocumentedRoute) {
  return {
    [mediaType]: { schema: { maxLength: maxByteCount } },
  };
}

function defineProbe(path: string, summary: string): DocumentedRoute {
  return {
    method: 'GET',
    path,
    summary,
    access: 'public',
    input: z.object({}),
    output: z.object({ status: z.literal('ok') }),
  };
}

/** Every route of the public port. */
export const documentedRoutes = {
  ...routes,
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary: 'Upload an encrypted photo for a message',
    access: 'registered',
    input: mediaUploadQuerySchema,
    hasBinaryBody: true,
    output: mediaObjectSchema,
  },
  downloadMedia: {
    method: 'GET',
    path: '/media/:objectKey',
    summary: 'Download an encrypted photo',
    access: 'registered',
    input: mediaObjectSchema,
    output: null,
  },
  uploadTransferPart: {
    method: 'PUT',
    path: '/transfers/:transferId/parts/:partIndex',
    summary: 'Upload the next encrypted part as the source',
    access: 'token',
    input: transferPartSchema,
    hasBinaryBody: true,
    maxByteCount: MAX_TRANSFER_PART_BYTES,
    output: routes.getTransfer.output,
  },
  downloadTransferPart: {
    method: 'GET',
    path: '/transfers/:transferId/parts/:partIndex',
    summary: 'Download an encrypted part as the target',
    access: 'token',
    input: transferPartSchema,
    maxByteCount: MAX_TRANSFER_PART_BYTES,
    output: null,
  },
  getJoinPage: {
    method: 'GET',
    path: JOIN_PAGE_PATH,
    summary: 'Read the page that a group link opens',
    access: 'public',
    input: z.object({}),
    mediaType: 'text/html',
    output: null,
  },
  getHealth: defineProbe('/health', 'Check the process and its database'),
  getMediaHealth: defineProbe(
    '/health/media',
    'Check that the media store is available, writable and not full',
  ),
  getSignalHealth: defineProbe(
    '/health/signals',
    'Check that LISTEN and any configured NATS are connected',
  ),
  getReadiness: defineProbe('/ready', 'Check that the process takes traffic'),
} satisfies Record<string, DocumentedRoute>;

function toJsonSchema(schema: z.ZodType) {
  // Input mode leaves objects open, which matches parsers that ignore unknown fields.
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

function toJsonContent(schema: z.ZodType) {
  return { 'application/json': { schema: toJsonSchema(schema) } };
}

function createOperation(operationId: string, route: DocumentedRoute) {
  const hasJsonBody =
    ['POST', 'PUT'].includes(route.method) && !route.hasBinaryBody;
  const { body: bodyFields, ...parameterFields } = Object.groupBy(
    Object.entries<z.ZodType>(route.input.shape),
    ([name]) => {
      if (route.path.split('/').includes(`:${name}`)) {
        return 'path';
      }
      return hasJsonBody ? 'body' : 'query';
    },
  );
  const content = route.hasBinaryBody
    ? toBinaryContent(route)
    : bodyFields && toJsonContent(z.object(Object.fromEntries(bodyFields)));
  return {
    operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    parameters: Object.entries(parameterFields).flatMap(([location, fields]) =>
      fields.map(([name, schema]) => ({
        name,
        in: location,
        required: !schema.safeParse(undefined).success,
        schema: toJsonSchema(schema),
      })),
    ),
    requestBody: content && { required: true, content },
    responses: {
      200: {
        description: 'Success',
        content: route.output
          ? toJsonContent(route.output)
          : toBinaryContent(route),
      },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function createOpenApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of Object.entries(documentedRoutes)) {
    const pathItem = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    pathItem[route.method.toLowerCase()] = createOperation(name, route);
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Wardline',
      version: String(PROTOCOL_VERSION),
      description: `Messages and receipts travel over the WebSocket at ${SOCKET_PATH}.`,
    },
    paths,
    components: {
      securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
      responses: {
        Error: {
          description: 'A rejection with a stable code',
          content: toJsonContent(errorResponseSchema),
        },
      },
    },
  };
}
