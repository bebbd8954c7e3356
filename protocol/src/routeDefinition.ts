import { z } from 'zod';
import { MAX_GROUP_MEMBER_COUNT } from './limits';
import { idSchema } from './primitives';

/**
 * One JSON route. `input` describes the path parameters (`:name`) together with the JSON body,
 * or with the query string for GET and DELETE. Success is status 200 with `output`.
 */
export interface RouteDefinition {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly path: string;
  readonly summary: string;
  /**
   * `provisional` needs a bearer token; `session` needs that of the account's current device;
   * `registered` also needs a profile and an identity key. `token` needs a bearer token that the route itself
   * authorises, whose session may have ended.
   */
  readonly access:
    'public' | 'token' | 'provisional' | 'session' | 'registered';
  readonly input: z.ZodObject;
  readonly output: z.ZodType;
}

export const emptySchema = z.object({});
export const userIdsSchema = z.object({
  userIds: z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT),
});

export function defineRoute<
  Input extends z.ZodObject,
  Output extends z.ZodType,
>(
  method: RouteDefinition['method'],
  path: string,
  summary: string,
  input: Input,
  output: Output,
  access: RouteDefinition['access'] = 'registered',
) {
  return { method, path, summary, input, output, access };
}
