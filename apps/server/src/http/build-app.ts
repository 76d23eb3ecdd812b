import { randomUUID } from 'node:crypto';

import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { registerQuotaRoutes } from '../quota/quota-routes';
import type { ServerContext } from '../server-context';
import { registerTaskRoutes, type TaskRouteOptions } from '../tasks/task-routes';
import { ApiError } from './api-error';
import { handleError } from './handle-error';
import { registerHealthRoute } from './health-route';
import { requireIdentity } from './identity';
import { registerOpenApi } from './openapi';
import { createRateLimitStore } from './rate-limit-store';
import type { Accounts, ApiInstance } from './types';

export interface AppOptions extends TaskRouteOptions {
  /** The addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Registers further plugins before any route. */
  registerPlugins?: (app: ApiInstance) => Promise<void>;
}

/** Logs the route's pattern and never the URL, headers or body, which can hold tokens, codes and file names. */
function recordRequests(app: ApiInstance, { metrics }: ServerContext): void {
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const route = routeOptions.url ?? 'unknown';
    const level = route === '/health' ? 'debug' : 'info';
    log[level]({ method, route, statusCode, durationMs: Math.round(elapsedTime) }, 'request completed');
    metrics.requestDuration.observe({ method, route, status: statusCode }, elapsedTime / 1000);
    done();
  });
}

export async function buildApp(context: ServerContext, accounts: Accounts, options: AppOptions): Promise<ApiInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    frameworkErrors: handleError,
    // A HEAD request for an output would count as its download.
    exposeHeadRoutes: false,
  }).withTypeProvider<ZodTypeProvider>();

  // Otherwise a client that sends `Content-Type: application/json` with every request could not delete its files.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method }) => {
    throw new ApiError('NOT_FOUND', `no ${method} route has this path`);
  });
  recordRequests(app, context);

  await options.registerPlugins?.(app);
  await app.register(helmet);
  await app.register(rateLimit, {
    global: false,
    store: createRateLimitStore(context.database, context.clock),
    keyGenerator: ({ method, routeOptions, ip }) => `${method} ${routeOptions.url} ${normalizeIP(ip)}`,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('RATE_LIMITED', `this address exceeded the limit of ${max} requests; retry in ${after}`),
  });
  await registerOpenApi(app);

  registerHealthRoute(app, context.database);
  await app.register(async (scope: ApiInstance) => accounts.registerSignInRoutes(scope));
  await app.register(async (scope: ApiInstance) => {
    requireIdentity(scope, context, accounts);
    await scope.register(multipart);
    registerQuotaRoutes(scope, context, options.aiAvailable);
    registerTaskRoutes(scope, context, options);
    await accounts.registerAccountRoutes(scope);
  });
  await app.ready();
  return app;
}
