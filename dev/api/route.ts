import type { Account, Database } from './database';
import type { ApiRequest, ApiResponse } from './http';

export interface PublicContext extends ApiRequest {
  database: Database;
  /** The path segments that matched `:name` placeholders, in order. */
  pathParameters: string[];
}

export interface Context extends PublicContext {
  account: Account;
}

/** Keyed by method and path pattern, such as `DELETE /sessions/:id`. */
export type PublicRoutes = Record<string, (context: PublicContext) => ApiResponse>;
export type Routes = Record<string, (context: Context) => ApiResponse>;
