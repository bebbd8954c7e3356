import type { z } from 'zod';
import { accountRoutes } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { communityRoutes } from './communities';
import { contactRoutes } from './contactRoutes';
import { controlRoutes } from './controlRoutes';
import { directoryRoutes } from './directoryRoutes';
import { joinRoutes } from './joinRoutes';
import { libraryRoutes } from './libraryRoutes';
import { mediaRoutes } from './mediaRoutes';
import { pagingRoutes } from './pagingRoutes';
import { policySchema } from './policy';
import {
  defineRoute,
  emptySchema,
  type RouteDefinition,
} from './routeDefinition';
import { transferRoutes } from './transfers';

export const routes = {
  getPolicy: defineRoute(
    'GET',
    '/policy',
    'Read the operator’s policy',
    emptySchema,
    policySchema,
    'public',
  ),
  ...authRoutes,
  ...accountRoutes,
  ...transferRoutes,
  ...pagingRoutes,
  ...contactRoutes,
  ...directoryRoutes,
  ...controlRoutes,
  ...communityRoutes,
  ...libraryRoutes,
  ...joinRoutes,
  ...mediaRoutes,
} satisfies Record<string, RouteDefinition>;

export type RouteName = keyof typeof routes;
export type RouteRequest<Name extends RouteName> = z.input<
  (typeof routes)[Name]['input']
>;
export type RouteInput<Name extends RouteName> = z.output<
  (typeof routes)[Name]['input']
>;
export type RouteOutput<Name extends RouteName> = z.output<
  (typeof routes)[Name]['output']
>;
