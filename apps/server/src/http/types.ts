import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Logger } from 'pino';

import type { Clock } from '../clock';
import type { Database } from '../database/connect';

/** A Fastify instance whose route schemas are zod schemas. */
export type ApiInstance = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface AuthenticatedUser {
  userId: string;
  subscriptionActive: boolean;
}

export interface Identity {
  installId: string;
  /** Absent for an anonymous request. */
  user?: AuthenticatedUser;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that require `X-Install-Id`. */
    identity: Identity;
  }
}

/** What the API provides to the accounts module. */
export interface AccountsContext {
  database: Database;
  clock: Clock;
  logger: Logger;
  /** Deletes the tasks and files of `identity` and clears its `userId` from the quota ledger. */
  deleteUserData: (identity: Required<Identity>) => Promise<void>;
}

/** What the accounts module provides to the API. */
export interface Accounts {
  /** Returns the user of the request's token, or undefined without an Authorization header. Throws `UNAUTHORIZED`. */
  authenticate: (request: FastifyRequest) => Promise<AuthenticatedUser | undefined>;
  /** Registers the hosted sign-in, whose requests carry no identity. */
  registerSignInRoutes: (app: ApiInstance) => Promise<void> | void;
  /** Registers the routes that read `request.identity`. */
  registerAccountRoutes: (app: ApiInstance) => Promise<void> | void;
}
