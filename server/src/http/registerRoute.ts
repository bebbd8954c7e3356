import {
  createFieldError,
  parseInput,
  ProtocolError,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  routes,
} from '@wardline/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import {
  authenticateSession,
  type Session,
  type SessionAccess,
} from '../users/sessions';

export interface RouteCall<Name extends RouteName> {
  readonly input: RouteInput<Name>;
  /** Throws when read in a public route. */
  readonly session: Session;
  readonly request: FastifyRequest;
}

/** The handler of a route with an empty response need not return it. */
type RouteResult<Name extends RouteName> =
  RouteOutput<Name> extends Record<string, never>
    ? Promise<RouteOutput<Name>> | Promise<void>
    : Promise<RouteOutput<Name>>;

const sessions = new WeakMap<FastifyRequest, Session>();

/** Undefined unless `registerRoute` has authenticated `request`. */
export function findSession(request: FastifyRequest): Session | undefined {
  return sessions.get(request);
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new ProtocolError(
      'unauthenticated',
      'Authorization header has no bearer token',
    );
  }
  return token;
}

export async function authenticateRequest(
  context: Pick<ServerContext, 'database'>,
  request: FastifyRequest,
  access?: SessionAccess,
): Promise<Session> {
  return authenticateSession(context, getBearerToken(request), access);
}

function collectInput(request: FastifyRequest): object {
  const hasBody = request.method === 'POST' || request.method === 'PUT';
  const fields = (hasBody ? request.body : request.query) ?? {};
  if (typeof fields !== 'object' || Array.isArray(fields)) {
    throw createFieldError('invalid_request', 'body', 'expected a JSON object');
  }
  return { ...fields, ...(request.params as object) };
}

export function registerRoute<Name extends RouteName>(
  app: FastifyInstance,
  context: Pick<ServerContext, 'config' | 'database'>,
  routeName: Name,
  handler: (call: RouteCall<Name>) => RouteResult<Name>,
): void {
  const route: RouteDefinition = routes[routeName];
  const { limits } = context.config;
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit:
      'events' in route.input.shape || 'ciphertext' in route.input.shape
        ? limits.maxControlBodyBytes
        : limits.maxBodyBytes,
    // Runs before the body is read, so that an anonymous caller cannot make the server buffer one.
    async onRequest(request) {
      if (route.access === 'token') {
        getBearerToken(request);
      } else if (route.access !== 'public') {
        sessions.set(
          request,
          await authenticateRequest(context, request, route.access),
        );
      }
    },
    handler: async request =>
      (await handler({
        input: parseInput(
          route.input,
          collectInput(request),
        ) as RouteInput<Name>,
        request,
        get session() {
          const session = sessions.get(request);
          if (!session) {
            throw new Error(
              `public route has no session: routeName=${routeName}`,
            );
          }
          return session;
        },
      })) ?? {},
  });
}
