import type { Database } from './database';
import { createErrorResponse, NO_CONTENT, Refusal } from './http';
import type { ApiRequest, ApiResponse } from './http';
import { authenticate, signInRoutes, signOutRoutes } from './resources/auth';
import { deviceRoutes } from './resources/devices';
import { exportRoutes } from './resources/export';
import { friendActionRoutes } from './resources/friend-actions';
import { friendRoutes } from './resources/friends';
import { leaderboardRoutes } from './resources/leaderboard';
import { noticeRoutes } from './resources/notices';
import { presenceRoutes } from './resources/presence';
import { presetRoutes } from './resources/presets';
import { avatarFileRoutes, profileRoutes } from './resources/profile';
import { sessionRoutes } from './resources/sessions';
import { statsRoutes } from './resources/stats';
import type { PublicRoutes, Routes } from './route';

const publicRoutes: PublicRoutes = {
  ...signInRoutes,
  ...avatarFileRoutes,
  'GET /healthz': () => NO_CONTENT,
  'HEAD /healthz': () => NO_CONTENT,
  'GET /readyz': () => NO_CONTENT,
  'HEAD /readyz': () => NO_CONTENT,
};

const authenticatedRoutes: Routes = {
  ...signOutRoutes,
  ...profileRoutes,
  ...exportRoutes,
  ...presetRoutes,
  ...sessionRoutes,
  ...statsRoutes,
  ...presenceRoutes,
  ...friendRoutes,
  ...friendActionRoutes,
  ...leaderboardRoutes,
  ...noticeRoutes,
  ...deviceRoutes,
};

const handlers: PublicRoutes = { ...publicRoutes };
for (const [route, handle] of Object.entries(authenticatedRoutes)) {
  handlers[route] = (context) =>
    handle({ ...context, account: authenticate(context.database, context.token) });
}

const routeTable = Object.entries(handlers).map(([route, handle]) => ({
  pattern: new RegExp(`^${route.replace(/:\w+/g, '([^/]+)')}$`),
  handle,
}));

export function handleRequest(database: Database, request: ApiRequest): ApiResponse {
  const route = `${request.method} ${request.path}`;
  for (const { pattern, handle } of routeTable) {
    const pathParameters = pattern.exec(route)?.slice(1).map(decodeURIComponent);
    if (!pathParameters) continue;
    try {
      return handle({ ...request, database, pathParameters });
    } catch (error) {
      if (error instanceof Refusal) return createErrorResponse(error.code, error.field);
      throw error;
    }
  }
  return createErrorResponse('not_found');
}
