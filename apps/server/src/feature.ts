import type { FastifyInstance } from 'fastify';

import type { CommandDefinition } from './commands/command';
import type { RouteHandler } from './http/implement-route';
import type { Job } from './jobs/job';
import type { Services } from './services';

/** What a feature directory contributes to the server. */
export interface Feature {
  routeHandlers: RouteHandler[];
  jobs?: Job<never>[];
  commands?: CommandDefinition[];
  /** Registers endpoints that are not JSON routes, such as the pages that emails link to. */
  registerEndpoints?: (httpServer: FastifyInstance, services: Services) => void | Promise<void>;
}
