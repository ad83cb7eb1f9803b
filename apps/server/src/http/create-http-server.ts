import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Feature } from '../feature';
import { registerLiveEvents } from '../live-events/register-live-events';
import type { Services } from '../services';
import { NotFoundError } from './errors';
import { registerOpenApi } from './open-api';
import { registerRoute } from './register-route';
import { sendProblem } from './send-problem';

// yup validates about 150 array elements a millisecond, so JSON bodies stay small.
const MAX_JSON_BODY_SIZE_BYTES = 64 * 1024;

export async function createHttpServer(
  services: Services,
  features: Feature[],
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = services.logger;
  const httpServer = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: services.config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_SIZE_BYTES,
  });

  // Request schemas are declared for OpenAPI only: registerRoute validates with yup.
  httpServer.setValidatorCompiler(() => () => true);
  httpServer.setErrorHandler(sendProblem);
  httpServer.setNotFoundHandler((request) => {
    throw new NotFoundError('Route', `${request.method} ${request.url}`);
  });
  // The log has the route pattern, not the URL: a query string can hold a token or a name.
  httpServer.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    request.log.info({
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    });
  });

  await httpServer.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await httpServer.register(cors, {
    origin: services.config.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 600,
  });
  await httpServer.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await httpServer.register(multipart);
  await registerOpenApi(httpServer);
  await registerLiveEvents(httpServer, services);

  for (const { routeHandlers, registerEndpoints } of features) {
    for (const routeHandler of routeHandlers) registerRoute(httpServer, services, routeHandler);
    // register() scopes the feature's parsers and hooks to its own endpoints.
    if (registerEndpoints)
      await httpServer.register(async (scope) => registerEndpoints(scope, services));
  }
  return httpServer;
}
